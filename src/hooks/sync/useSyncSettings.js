import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { describeSyncError } from '../../domain/syncMessages';
import { selectIsSyncOn, selectSyncKey } from '../../redux/selectors/syncSelectors';
import { selectRefusal } from '../../redux/slices/syncCheckpointSlice';
import { runSyncCycle } from '../../redux/sync/cycleThunks';
import {
  becomeChild,
  replaceSyncKey,
  turnOffSync,
  turnOnSync,
} from '../../redux/sync/membershipThunks';
import { showToast } from '../../services/toast';
import { useConfirmation } from '../useConfirmation';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';

const describeChanges = (serverUrl) => ({
  turnOn: {
    createThunk: turnOnSync,
    question: {
      title: 'Turn on sync?',
      message: `Your items, locations, staff names, closed days, checks, history, notes and a scrambled form of the PIN will be uploaded to ${serverUrl}, now and whenever they change.`,
      confirmLabel: 'Turn on and upload',
    },
    successTitle: 'Sync is on',
    failureTitle: 'Could not turn on sync',
  },
  replaceKey: {
    createThunk: replaceSyncKey,
    question: {
      title: 'Replace the key?',
      message:
        'The old key stops working at once. Other devices keep what they have already received, and need the new key to receive more.',
      confirmLabel: 'Replace key',
      isDestructive: true,
    },
    successTitle: 'Key replaced',
    failureTitle: 'Could not replace the key',
  },
  turnOff: {
    createThunk: turnOffSync,
    question: {
      title: 'Turn off sync?',
      message:
        'The server’s copy is erased and other devices stop receiving changes. This device keeps everything.',
      confirmLabel: 'Turn off and erase',
      isDestructive: true,
    },
    successTitle: 'The server’s copy was erased',
    failureTitle: 'Could not turn off sync',
  },
  becomeChild: {
    createThunk: becomeChild,
    question: {
      title: 'Change to child?',
      message:
        'This device uploads its latest changes and then only views. Nothing can be checked until a parent is connected. Changing back needs the PIN.',
      confirmLabel: 'Change role',
    },
    successTitle: 'This device is now a child',
    failureTitle: 'Could not change the role',
  },
});

export function useSyncSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmation = useConfirmation();
  const serverUrl = useServices().api?.baseUrl ?? null;
  const syncKey = useSelector(selectSyncKey);
  const isOn = useSelector(selectIsSyncOn);
  const refusal = useSelector(selectRefusal);
  const changes = describeChanges(serverUrl);

  const [applyChange, isChanging] = useExclusiveAction(async (change) => {
    try {
      await dispatch(change.createThunk());
      showToast({ tone: 'success', title: change.successTitle });
    } catch (error) {
      showToast({ tone: 'error', title: change.failureTitle, message: describeSyncError(error) });
      // Updates the status that the screen shows, such as a token that was just refused.
      dispatch(runSyncCycle());
    }
  });

  async function confirmChange(change) {
    if (await confirmation.askQuestion(change.question)) await applyChange(change);
  }

  const openJoinScreen = (params) => navigation.navigate('JoinWorkspace', params);

  return {
    serverUrl,
    syncKey,
    isOn,
    refusal: syncKey === null ? null : refusal,
    isChanging,
    confirmation,
    actions: {
      turnOn: () => confirmChange(changes.turnOn),
      replaceKey: () => confirmChange(changes.replaceKey),
      turnOff: () => confirmChange(changes.turnOff),
      becomeChild: () => confirmChange(changes.becomeChild),
      enterKey: () => openJoinScreen({ role: 'parent' }),
      reconnectAsParent: () => openJoinScreen({ role: 'parent', shouldUseCurrentKey: true }),
      joinAsChild: () => openJoinScreen({ role: 'child' }),
    },
  };
}
