import { BackupFileButton, BackupFileForm } from '../components/backup/BackupFileForm';
import { BackupLayout } from '../components/backup/BackupLayout';
import { FactList } from '../components/backup/FactList';
import { Screen } from '../components/common/Screen';
import { NewPinPrompt } from '../components/pin/NewPinPrompt';
import { useForgotPin } from '../hooks/backup/useForgotPin';
import { useTimeFormat } from '../hooks/useTimeFormat';

const CHOICES = [
  {
    icon: 'people-outline',
    title: 'Ask whoever set the PIN',
    subtitle: 'Checklists, notes and the calendar work without it',
  },
  {
    icon: 'sync-outline',
    title: 'Use another parent device',
    subtitle: 'If one syncs with this device, reset the PIN there with a backup that it made',
  },
  {
    icon: 'trash-outline',
    title: 'Reinstall and start again',
    subtitle:
      'This erases every record on this device. A backup from any device can then be restored',
  },
];

export function ForgotPinScreen() {
  const { fileForm, lastBackupAt, isVerified, saveNewPin } = useForgotPin();
  const { formatRelativeTime } = useTimeFormat();

  if (isVerified) {
    return (
      <Screen>
        <NewPinPrompt
          title="Set a new PIN"
          message="Your records stay as they are."
          onChosen={saveNewPin}
        />
      </Screen>
    );
  }

  const introduction = lastBackupAt
    ? {
        icon: 'key-outline',
        title: 'Reset it with a backup',
        message: `Choose a backup made on this device and enter its passphrase. Nothing is restored.\nLast made: ${formatRelativeTime(lastBackupAt)}`,
      }
    : {
        icon: 'key-outline',
        tone: 'warning',
        title: 'No backup on record',
        message:
          'Only a backup made on this device can reset the PIN. If you do have one, choose it below.',
      };

  return (
    <BackupLayout
      title="Forgot PIN?"
      failure={fileForm.failure}
      isRunning={fileForm.progress !== null}
      explanation={<FactList title="Without a backup" facts={CHOICES} />}
      action={<BackupFileButton fileForm={fileForm} submitLabel="Continue" />}
    >
      <BackupFileForm
        fileForm={fileForm}
        introduction={introduction}
        progressTitle="Checking the backup"
      />
    </BackupLayout>
  );
}
