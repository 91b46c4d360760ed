import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { describeSyncError } from '../../domain/syncMessages';
import { selectSyncKey } from '../../redux/selectors/syncSelectors';
import { selectRole } from '../../redux/slices/installationSlice';
import { selectRefusal } from '../../redux/slices/syncCheckpointSlice';
import { runSyncCycle } from '../../redux/sync/cycleThunks';
import {
  findOtherParent,
  joinAsChild,
  joinAsParent,
  selectIsCopyDiscarded,
  verifySyncKey,
} from '../../redux/sync/membershipThunks';
import { countUserRecords } from '../../redux/sync/queueThunks';
import { useServices } from '../useServices';
import { useDiscardCopy } from './useDiscardCopy';
import { useSyncKeyForm } from './useSyncKeyForm';

function selectUsableKey(state) {
  return selectRefusal(state) === 'key' ? null : selectSyncKey(state);
}

/**
 * Steps through joining a workspace: 'key' and, for a parent, 'review' and 'pin'. The route
 * parameter `shouldUseCurrentKey` replaces the first step with 'checking' if the key still works.
 */
export function useJoinWorkspace() {
  const store = useStore();
  const navigation = useNavigation();
  const { role, shouldUseCurrentKey } = useRoute().params;
  const { haptics } = useServices();
  const discardCopy = useDiscardCopy();
  const keyForm = useSyncKeyForm(role === 'parent' ? reviewWorkspace : joinWithKey);
  const [currentKey] = useState(() =>
    shouldUseCurrentKey ? selectUsableKey(store.getState()) : null,
  );
  const [step, setStep] = useState(currentKey ? 'checking' : 'key');
  const [workspace, setWorkspace] = useState(null);
  const [pinError, setPinError] = useState(null);
  const [isCheckingPin, setIsCheckingPin] = useState(false);
  const [checkError, setCheckError] = useState(null);

  async function confirmDiscard(syncKey) {
    if (!selectIsCopyDiscarded(store.getState(), { role, syncKey })) return true;
    return discardCopy.askQuestion({
      title: 'Replace this device’s records?',
      confirmLabel: 'Remove and continue',
      shouldSkipIfSafe: true,
    });
  }

  async function applyJoin(joinThunk) {
    // A change of role replaces the whole navigator.
    const isRoleUnchanged = selectRole(store.getState()) === role;
    await store.dispatch(joinThunk);
    store.dispatch(runSyncCycle());
    if (isRoleUnchanged && navigation.isFocused()) navigation.goBack();
  }

  async function joinWithKey(syncKey) {
    await store.dispatch(verifySyncKey(syncKey));
    if (navigation.isFocused() && (await confirmDiscard(syncKey)))
      await applyJoin(joinAsChild(syncKey));
  }

  async function reviewWorkspace(syncKey) {
    const hasOtherParent = await store.dispatch(findOtherParent(syncKey));
    if (!navigation.isFocused() || !(await confirmDiscard(syncKey))) return;
    const state = store.getState();
    const isMerge = selectRole(state) === 'parent' && selectSyncKey(state) !== syncKey;
    const mergedCount = isMerge ? await store.dispatch(countUserRecords()) : 0;
    setWorkspace({ syncKey, hasOtherParent, mergedCount });
    setStep(hasOtherParent || mergedCount > 0 ? 'review' : 'pin');
  }

  function checkCurrentKey() {
    return reviewWorkspace(currentKey).catch((error) => {
      if (error.kind === 'unauthorized') setStep('key');
      else setCheckError(describeSyncError(error));
    });
  }

  const startCheck = useEffectEvent(checkCurrentKey);
  useEffect(() => {
    if (currentKey) startCheck();
  }, [currentKey]);

  async function submitPin(pin) {
    setPinError(null);
    setIsCheckingPin(true);
    try {
      await applyJoin(joinAsParent({ syncKey: workspace.syncKey, pin }));
    } catch (error) {
      const message = error.kind === 'forbidden' ? 'Wrong PIN.' : describeSyncError(error);
      haptics.playError();
      AccessibilityInfo.announceForAccessibility(message);
      setPinError(message);
    }
    setIsCheckingPin(false);
  }

  return {
    role,
    step,
    workspace,
    keyForm,
    discardCopy,
    checkError,
    pinError,
    isCheckingPin,
    submitPin,
    acceptReview: () => setStep('pin'),
    retryCheck() {
      setCheckError(null);
      checkCurrentKey();
    },
  };
}
