import { ScrollView, StyleSheet } from 'react-native';
import { BackupReminder } from '../components/backup/BackupReminder';
import { Columns } from '../components/common/Columns';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Page } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { TabHeader } from '../components/common/TabHeader';
import { SyncSettingsRow } from '../components/sync/SyncSettingsRow';
import { SPACE } from '../constants/layout';
import { useSettingsSummary } from '../hooks/settings/useSettingsSummary';
import { useAdminAccess } from '../hooks/useAdminAccess';

export function SettingsScreen({ navigation }) {
  const { lockSettings } = useAdminAccess();
  const summary = useSettingsSummary();

  const renderLink = (routeName, icon, title, subtitle) => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <TabHeader caption="Administrator" title="Settings">
          <IconButton icon="lock-closed-outline" label="Lock Settings" onPress={lockSettings} />
        </TabHeader>
        <Columns>
          <>
            <Section title="Workplace">
              <RowGroup>
                {renderLink('Items', 'list-outline', 'Items', summary.items)}
                {renderLink('Staff', 'people-outline', 'Staff', summary.staff)}
                {renderLink('Locations', 'location-outline', 'Locations', summary.locations)}
                {renderLink('ClosedDays', 'bed-outline', 'Closed days', summary.closedDays)}
              </RowGroup>
            </Section>
            <Section title="This device">
              <RowGroup>
                <SyncSettingsRow />
                {renderLink('ChangePin', 'key-outline', 'Change PIN', 'Protects these settings')}
              </RowGroup>
            </Section>
          </>
          <Section title="Your records">
            <BackupReminder />
            <RowGroup>
              {renderLink('Backup', 'shield-checkmark-outline', 'Backup', summary.backup)}
              {renderLink('Restore', 'refresh-outline', 'Restore', 'Add records from a backup')}
              {renderLink('ExportCsv', 'grid-outline', 'Export CSV', 'History for a spreadsheet')}
            </RowGroup>
          </Section>
        </Columns>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
