import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SnapshotRow } from '../components/checklist/SnapshotRow';
import { Button } from '../components/common/Button';
import { MessagePanel } from '../components/common/MessagePanel';
import { Notice } from '../components/common/Notice';
import { RowFrame } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { NoStaffPanel } from '../components/staff/NoStaffPanel';
import { StaffPicker } from '../components/staff/StaffPicker';
import { SPACE } from '../constants/layout';
import { formatLongDate } from '../domain/dates';
import { FOLDER_LABELS } from '../domain/labels';
import { useRegistration } from '../hooks/today/useRegistration';

const TITLE = 'Register completion';

export function RegisterCompletionScreen({ navigation, route }) {
  const { folder } = route.params;
  const { listRef, date, items, progress, staff, ...form } = useRegistration(folder);

  if (!progress.isComplete) {
    return (
      <Screen title={TITLE}>
        <MessagePanel
          icon="list-outline"
          tone="warning"
          title="The list has changed"
          message="Not every item is done any more. Check the rest, then register."
        >
          <Button label="Back to Today" onPress={() => navigation.goBack()} />
        </MessagePanel>
      </Screen>
    );
  }

  if (staff.length === 0) {
    return (
      <Screen title={TITLE}>
        <NoStaffPanel message="Add the people who sign off. Your checks are kept meanwhile." />
      </Screen>
    );
  }

  const countText = items.length === 1 ? '1 item' : `all ${items.length} items`;
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={<Button label="Confirm" isBusy={form.isBusy} onPress={form.confirmRegistration} />}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.itemId}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === items.length - 1}>
            <SnapshotRow snapshotItem={item} />
          </RowFrame>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Notice
              tone="success"
              title={`${FOLDER_LABELS[folder]} · ${countText} done`}
              message={formatLongDate(date)}
            />
            <StaffPicker
              title="Who is signing off?"
              staff={staff}
              selectedId={form.staffId}
              error={form.staffError}
              onSelect={form.selectStaffMember}
            />
            <Section title="Summary" />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
