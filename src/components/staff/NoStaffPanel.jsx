import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';

export function NoStaffPanel({ message }) {
  const navigation = useNavigation();
  return (
    <MessagePanel icon="people-outline" title="No staff yet" message={message}>
      <Button label="Add staff" icon="add" onPress={() => navigation.navigate('Staff')} />
    </MessagePanel>
  );
}
