import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectLastBackupAt } from '../../redux/slices/preferencesSlice';
import { Notice } from '../common/Notice';

/** The notice in Settings until the first backup is made. */
export function BackupReminder() {
  const navigation = useNavigation();
  if (useSelector(selectLastBackupAt) !== null) return null;
  return (
    <Notice
      tone="warning"
      title="No backup yet"
      message="A backup protects your records, and it is the only way to reset a forgotten PIN."
      action={{ label: 'Make a backup', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
