import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { getScannedText } from '../../domain/qrMatching';
import { formatCount } from '../../domain/text';
import {
  selectItemState,
  selectProgress,
  selectScannableItem,
} from '../../redux/selectors/checklistSelectors';
import { selectLocationName } from '../../redux/selectors/recordSelectors';
import { confirmQrItem, flagItem } from '../../redux/thunks/checklistThunks';
import { hideToast, showToast } from '../../services/toast';
import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';
import { useCamera } from './useCamera';
import { useManualEntry } from './useManualEntry';
import { useMismatchFeedback } from './useMismatchFeedback';

const CONFIRMATION_MS = 700;

function describeRemainingItems({ totalCount, doneCount }) {
  const remainingCount = totalCount - doneCount;
  return remainingCount === 0
    ? 'That was the last one.'
    : `${formatCount(remainingCount, 'item')} to go.`;
}

export function useItemScanner({ itemId, folder }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const item = useSelector((state) => selectScannableItem(state, { itemId, folder }));
  const locationName = useSelector((state) => selectLocationName(state, item?.locationId));

  const [isTyping, setIsTyping] = useState(false);
  const [isMatched, setIsMatched] = useState(false);
  // A ref as well as state, because many camera events arrive before the next render.
  const isFinishedRef = useRef(false);
  const camera = useCamera({ isEnabled: item !== undefined && !isTyping });
  const mismatch = useMismatchFeedback();
  const confirmation = useConfirmation();

  useEffect(() => {
    if (!isMatched) return undefined;
    const timeoutId = setTimeout(() => {
      hideToast();
      if (navigation.isFocused()) navigation.goBack();
    }, CONFIRMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isMatched, navigation]);

  // A persistent toast must not outlive the camera view that explains it.
  const { clearMismatch } = mismatch;
  useEffect(() => {
    if (!camera.isPreviewMounted) clearMismatch();
  }, [camera.isPreviewMounted, clearMismatch]);

  function confirmCode(inputText, confirmationMethod) {
    if (isFinishedRef.current) return true;
    if (!dispatch(confirmQrItem({ itemId, folder, inputText, confirmationMethod }))) return false;
    isFinishedRef.current = true;
    clearMismatch();
    haptics.playSuccess();
    const message = describeRemainingItems(selectProgress(store.getState(), folder));
    showToast({ tone: 'success', title: 'Done', message });
    setIsMatched(true);
    return true;
  }

  const manualEntry = useManualEntry((text) => confirmCode(text, 'manual'));

  function checkScannedCode(event) {
    if (!navigation.isFocused() || confirmation.sheet.phase !== 'closed') return;
    const text = getScannedText(event);
    if (!confirmCode(text, 'scan')) mismatch.reportMismatch(text);
  }

  async function reportMissingLabel() {
    if (isFinishedRef.current) return;
    const isConfirmed = await confirmation.askQuestion({
      title: 'Label missing?',
      message:
        'This item will be marked Needs attention. An administrator can print the label again in Settings, under Items.',
      confirmLabel: 'Mark as Needs attention',
    });
    if (!isConfirmed || isFinishedRef.current) return;
    isFinishedRef.current = true;
    dispatch(flagItem(item, selectItemState(store.getState(), item).comment ?? 'Label missing'));
    navigation.goBack();
  }

  return {
    item,
    locationName,
    camera,
    manualEntry,
    confirmation,
    isTyping,
    isMatched,
    isMismatched: mismatch.isShown,
    setIsTyping,
    checkScannedCode,
    reportMissingLabel,
  };
}
