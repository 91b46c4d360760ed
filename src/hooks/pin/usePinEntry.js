import { useRef, useState } from 'react';
import { PIN_LENGTH } from '../../domain/limits';
import { useServices } from '../useServices';

/** Collects digits, awaits `onSubmit(pin)` after the last one, and then starts again. */
export function usePinEntry(onSubmit) {
  const { haptics } = useServices();
  // A ref as well as state, because two quick taps can arrive before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);

  function setDigits(digits) {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function addDigit(digit) {
    if (digitsRef.current.length === PIN_LENGTH) return;
    haptics.playSelection();
    setDigits(digitsRef.current + digit);
    if (digitsRef.current.length < PIN_LENGTH) return;
    try {
      await onSubmit(digitsRef.current);
    } finally {
      setDigits('');
    }
  }

  function deleteDigit() {
    if (digitsRef.current.length < PIN_LENGTH) setDigits(digitsRef.current.slice(0, -1));
  }

  return { digitCount, addDigit, deleteDigit };
}
