import { BackupFileButton, BackupFileForm } from '../components/backup/BackupFileForm';
import { BackupLayout } from '../components/backup/BackupLayout';
import { FactList } from '../components/backup/FactList';
import { RestoreResult } from '../components/backup/RestoreResult';
import { Button } from '../components/common/Button';
import { useRestore } from '../hooks/backup/useRestore';

const INTRODUCTION = {
  icon: 'refresh-outline',
  title: 'Restore from a backup',
  message: 'You need the backup file and its passphrase.',
};

const FACTS = [
  {
    icon: 'add-circle-outline',
    title: 'Adds what is missing',
    subtitle: 'Including anything deleted since',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Never overwrites',
    subtitle: 'Records that are already here stay as they are',
  },
  {
    icon: 'key-outline',
    title: 'Keeps your PIN',
    subtitle: 'The PIN and sync key are not in a backup',
  },
];

export function RestoreScreen({ navigation }) {
  const { fileForm, counts } = useRestore();
  return (
    <BackupLayout
      title="Restore"
      failure={fileForm.failure}
      isRunning={fileForm.progress !== null}
      explanation={<FactList title="What a restore does" facts={FACTS} />}
      action={
        counts ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <BackupFileButton fileForm={fileForm} submitLabel="Restore backup" />
        )
      }
    >
      {counts ? (
        <RestoreResult counts={counts} />
      ) : (
        <BackupFileForm fileForm={fileForm} introduction={INTRODUCTION} progressTitle="Restoring" />
      )}
    </BackupLayout>
  );
}
