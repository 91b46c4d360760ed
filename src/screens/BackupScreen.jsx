import { BackupFileRow } from '../components/backup/BackupFileRow';
import { BackupLayout } from '../components/backup/BackupLayout';
import { FactList } from '../components/backup/FactList';
import { NewPassphraseForm } from '../components/backup/NewPassphraseForm';
import { TaskProgress } from '../components/backup/TaskProgress';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { MessagePanel } from '../components/common/MessagePanel';
import { RowGroup } from '../components/common/RowGroup';
import { useBackup } from '../hooks/backup/useBackup';
import { useTimeFormat } from '../hooks/useTimeFormat';

const ICON = 'shield-checkmark-outline';

const FACTS = [
  {
    icon: 'phone-portrait-outline',
    title: 'What is on this device',
    subtitle: 'Only the records this device has loaded',
  },
  {
    icon: 'list-outline',
    title: 'Your workplace',
    subtitle: 'Items, locations, staff and closed days',
  },
  {
    icon: 'calendar-outline',
    title: 'Your history',
    subtitle: 'Registrations, handover notes and checks in progress',
  },
];

export function BackupScreen({ navigation }) {
  const { isParent, lastBackupAt, form, progress, failure, backup, isSharing, shareAgain } =
    useBackup();

  function renderTask() {
    if (backup) return <BackupResult backup={backup} isSharing={isSharing} onShare={shareAgain} />;
    if (progress) return <TaskProgress icon={ICON} title="Making the backup" progress={progress} />;
    return (
      <>
        {isParent && <LastBackup lastBackupAt={lastBackupAt} />}
        <NewPassphraseForm form={form} />
      </>
    );
  }

  return (
    <BackupLayout
      title="Backup"
      failure={failure}
      isRunning={progress !== null}
      explanation={<FactList title="What a backup holds" facts={FACTS} />}
      action={
        backup ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Make backup" isBusy={progress !== null} onPress={form.submitForm} />
        )
      }
    >
      {renderTask()}
    </BackupLayout>
  );
}

function LastBackup({ lastBackupAt }) {
  const { formatRelativeTime } = useTimeFormat();
  return (
    <RowGroup>
      <ListRow
        icon={lastBackupAt ? ICON : 'shield-outline'}
        tone={lastBackupAt ? 'success' : 'accent'}
        title={lastBackupAt ? `Last made: ${formatRelativeTime(lastBackupAt)}` : 'None made yet'}
        subtitle="Needed to reset a forgotten PIN"
      />
    </RowGroup>
  );
}

/** The share sheet does not report whether the file was saved, so this claims only that it exists. */
function BackupResult({ backup, isSharing, onShare }) {
  return (
    <MessagePanel
      icon={ICON}
      tone="success"
      title="Backup made"
      message="Flipsign does not keep this file. Make sure it is saved somewhere other than this device."
    >
      <BackupFileRow file={backup} />
      <Button
        label="Save or share"
        icon="share-outline"
        variant="secondary"
        isBusy={isSharing}
        onPress={onShare}
      />
    </MessagePanel>
  );
}
