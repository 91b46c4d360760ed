import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Button } from '../common/Button';
import { HandoverNotes } from '../notes/HandoverNotes';

export function TodayNotes() {
  const navigation = useNavigation();
  return (
    <HandoverNotes
      emptyMessage="Leave one for whoever comes next."
      action={
        <Button
          label="Add note"
          icon="add"
          variant="text"
          style={styles.addButton}
          onPress={() => navigation.navigate('NoteEditor')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addButton: { gap: SPACE.xs, paddingHorizontal: 0 },
});
