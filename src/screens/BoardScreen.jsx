import { StyleSheet, View } from 'react-native';
import { BoardGrid } from '../components/board/BoardGrid';
import { BoardNotices } from '../components/board/BoardNotices';
import { ReceivedPill } from '../components/board/ReceivedPill';
import { FolderSegment } from '../components/checklist/FolderSegment';
import { ProgressCard } from '../components/checklist/ProgressCard';
import { AppText } from '../components/common/AppText';
import { Page } from '../components/common/Screen';
import { SideColumn } from '../components/common/SideColumn';
import { TabHeader } from '../components/common/TabHeader';
import { HandoverNotes } from '../components/notes/HandoverNotes';
import { ChildMenuButton } from '../components/sync/ChildMenuButton';
import { SIZE, SPACE } from '../constants/layout';
import { formatLongDate } from '../domain/dates';
import { useBoard } from '../hooks/board/useBoard';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function BoardScreen() {
  const board = useBoard();
  const { width, isWide } = useWindowLayout();
  const { items, sync } = board;
  const notices = <BoardNotices board={board} />;
  const notes = <HandoverNotes emptyMessage="Notes from the parent device appear here." />;

  return (
    <Page>
      <View style={styles.header}>
        <TabHeader caption={formatLongDate(board.sessionDate)} title="Board">
          <ReceivedPill sync={sync} />
          <ChildMenuButton />
        </TabHeader>
      </View>
      {isWide ? (
        <View style={styles.columns}>
          <BoardGrid
            items={items}
            width={width - SIZE.sideColumnWidth}
            sync={sync}
            header={notices}
          />
          <SideColumn>
            <BoardSummary board={board} />
            {notes}
          </SideColumn>
        </View>
      ) : (
        <BoardGrid
          items={items}
          width={width}
          sync={sync}
          header={
            <>
              <BoardSummary board={board} />
              {notices}
            </>
          }
          footer={notes}
        />
      )}
    </Page>
  );
}

function BoardSummary({ board }) {
  const { folder, progress, registration, lastParentChangeAt } = board;
  const { formatRelativeTime } = useTimeFormat();
  return (
    <>
      <FolderSegment folder={folder} onChange={board.changeFolder} />
      {progress.totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressCard folder={folder} progress={progress} registration={registration} />
          <AppText variant="caption" tone="tertiary" isCentered>
            {lastParentChangeAt
              ? `Last change on the parent: ${formatRelativeTime(lastParentChangeAt)}`
              : 'No changes on the parent today or yesterday'}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  columns: { flex: 1, flexDirection: 'row' },
  progress: { gap: SPACE.sm },
});
