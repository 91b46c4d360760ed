import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showWriteFailureToast } from '../../services/toast';
import { useServices } from '../useServices';

const MISMATCH_MESSAGE = 'The two PINs were different. Start again.';

export function useNewPin(onChosen) {
  const { haptics } = useServices();
  const [firstPin, setFirstPin] = useState(null);
  const [error, setError] = useState(null);

  async function submitPin(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
      setError(null);
      AccessibilityInfo.announceForAccessibility('Enter the PIN again');
      return;
    }
    if (pin === firstPin) {
      await onChosen(pin).catch(showWriteFailureToast);
    } else {
      haptics.playError();
      setError(MISMATCH_MESSAGE);
      AccessibilityInfo.announceForAccessibility(MISMATCH_MESSAGE);
    }
    setFirstPin(null);
  }

  return { isRepeating: firstPin !== null, error, submitPin };
}
