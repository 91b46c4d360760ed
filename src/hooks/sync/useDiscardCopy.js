import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { selectIsSyncOn } from '../../redux/selectors/syncSelectors';
import { countLocalOnlyRecords } from '../../redux/sync/queueThunks';
import { useConfirmation } from '../useConfirmation';

/**
 * Holds the state of one `DiscardCopySheet`. `askQuestion({ title, confirmLabel })` resolves to whether the
 * device's records may be discarded. With `shouldSkipIfSafe`, it asks only if some could be lost.
 */
export function useDiscardCopy() {
  const store = useStore();
  const navigation = useNavigation();
  const confirmation = useConfirmation();

  async function askQuestion({ shouldSkipIfSafe = false, ...question }) {
    const localOnlyCount = await store.dispatch(countLocalOnlyRecords());
    if (localOnlyCount === 0 && shouldSkipIfSafe) return true;
    const isSyncOn = selectIsSyncOn(store.getState());
    return confirmation.askQuestion({ ...question, localOnlyCount, isSyncOn });
  }

  async function openBackup() {
    await confirmation.submitAnswer(false);
    navigation.navigate('Backup');
  }

  return { ...confirmation, askQuestion, openBackup };
}
