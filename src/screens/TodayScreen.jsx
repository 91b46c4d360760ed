import { StyleSheet, View } from 'react-native';
import { FolderSegment } from '../components/checklist/FolderSegment';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { Page } from '../components/common/Screen';
import { SideColumn } from '../components/common/SideColumn';
import { TabHeader } from '../components/common/TabHeader';
import { SyncBadge } from '../components/sync/SyncBadge';
import { SyncOffBanner } from '../components/sync/SyncOffBanner';
import { Checklist } from '../components/today/Checklist';
import { FilterBar } from '../components/today/FilterBar';
import { ItemMenuSheet } from '../components/today/ItemMenuSheet';
import { NotesShortcut } from '../components/today/NotesShortcut';
import { RegisterPrompt } from '../components/today/RegisterPrompt';
import { TodayNotes } from '../components/today/TodayNotes';
import { TodayNotices } from '../components/today/TodayNotices';
import { TodayProgress } from '../components/today/TodayProgress';
import { SIZE, SPACE } from '../constants/layout';
import { formatLongDate } from '../domain/dates';
import { useToday } from '../hooks/today/useToday';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function TodayScreen() {
  const today = useToday();
  const { isWide } = useWindowLayout();
  const { menuSheet, confirmation } = today.itemActions;
  return (
    <Page>
      {isWide ? <TabletLayout today={today} /> : <PhoneLayout today={today} />}
      {menuSheet.value && <ItemMenuSheet sheet={menuSheet} />}
      <ConfirmSheet confirmation={confirmation} />
    </Page>
  );
}

function PhoneLayout({ today }) {
  const { folder, sessionDate, hasItems, isComplete } = today;
  const { isShort, hasLargeText } = useWindowLayout();
  const isSummaryPinned = !isShort && !hasLargeText;

  const summary = (
    <>
      <TabHeader caption={formatLongDate(sessionDate)} title="Today">
        <NotesShortcut onPress={today.scrollToNotes} />
        <SyncBadge />
      </TabHeader>
      <FolderSegment folder={folder} onChange={today.changeFolder} />
      <TodayProgress folder={folder} />
    </>
  );

  return (
    <>
      {isSummaryPinned && <View style={styles.pinned}>{summary}</View>}
      <Checklist
        today={today}
        header={
          <>
            {!isSummaryPinned && summary}
            <SyncOffBanner />
            <TodayNotices folder={folder} sessionDate={sessionDate} hasItems={hasItems} />
            {hasItems && <FilterBar filters={today.filters} />}
          </>
        }
        footer={
          <>
            {hasItems && !isComplete && <RegisterPrompt folder={folder} />}
            <TodayNotes />
          </>
        }
      />
      {isComplete && (
        <View style={[styles.pinned, styles.banner]}>
          <RegisterPrompt folder={folder} />
        </View>
      )}
    </>
  );
}

function TabletLayout({ today }) {
  const { folder, sessionDate, hasItems } = today;
  return (
    <>
      <View style={styles.pinned}>
        <TabHeader caption={formatLongDate(sessionDate)} title="Today">
          <SyncBadge />
          <FolderSegment folder={folder} onChange={today.changeFolder} style={styles.segment} />
        </TabHeader>
      </View>
      <View style={styles.columns}>
        <Checklist
          today={today}
          header={
            <>
              <TodayNotices folder={folder} sessionDate={sessionDate} hasItems={hasItems} />
              {hasItems && <FilterBar filters={today.filters} />}
            </>
          }
        />
        <SideColumn>
          <TodayProgress folder={folder} />
          {hasItems && <RegisterPrompt folder={folder} />}
          <TodayNotes />
          <SyncOffBanner />
        </SideColumn>
      </View>
    </>
  );
}

const SIDE_CONTENT_WIDTH = SIZE.sideColumnWidth - SPACE.lg;

const styles = StyleSheet.create({
  pinned: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  banner: { paddingTop: SPACE.sm },
  segment: { width: SIDE_CONTENT_WIDTH, marginLeft: SPACE.sm },
  columns: { flex: 1, flexDirection: 'row' },
});
