import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { leaveWorkspace } from '../../redux/sync/membershipThunks';
import { showWriteFailureToast } from '../../services/toast';
import { useSheet } from '../useSheet';
import { useDiscardCopy } from './useDiscardCopy';

export function useChildMenu() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sheet = useSheet();
  const discardCopy = useDiscardCopy();

  async function openJoinScreen(params) {
    await sheet.close();
    navigation.navigate('JoinWorkspace', params);
  }

  async function confirmLeaving() {
    await sheet.close();
    try {
      const question = { title: 'Leave this workplace?', confirmLabel: 'Remove and leave' };
      if (await discardCopy.askQuestion(question)) await dispatch(leaveWorkspace());
    } catch {
      showWriteFailureToast();
    }
  }

  return {
    sheet,
    discardCopy,
    confirmLeaving,
    changeRole: () => openJoinScreen({ role: 'parent', shouldUseCurrentKey: true }),
    enterKey: () => openJoinScreen({ role: 'child' }),
  };
}
