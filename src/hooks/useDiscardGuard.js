import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useConfirmation';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is left while `hasUnsavedEdits` is true. Render a `DiscardSheet` with the
 * result, and call `leaveScreen()` after a successful save.
 */
export function useDiscardGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const confirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldLeave = isSavedRef.current || (await confirmation.askQuestion(DISCARD_QUESTION));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  function leaveScreen() {
    isSavedRef.current = true;
    navigation.goBack();
  }

  return { confirmation, leaveScreen };
}
