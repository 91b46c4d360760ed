import { useNavigation } from '@react-navigation/native';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { ListRow } from '../common/ListRow';

export function SyncSettingsRow() {
  const navigation = useNavigation();
  const { isOn, label } = useSyncSummary();
  return (
    <ListRow
      icon="cloud-outline"
      title="Sync"
      subtitle={isOn ? label : 'Off'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
