import { useNewPin } from '../../hooks/pin/useNewPin';
import { PinPrompt } from './PinPrompt';

/** Asks for a new PIN twice, then awaits `onChosen(pin)`, which rejects if the PIN is not saved. */
export function NewPinPrompt({ title, message, onChosen, children }) {
  const { isRepeating, error, submitPin } = useNewPin(onChosen);
  return (
    <PinPrompt
      icon="key-outline"
      title={isRepeating ? 'Enter the PIN again' : title}
      message={isRepeating ? 'To be sure it is the one you meant.' : message}
      error={error}
      onSubmit={submitPin}
    >
      {children}
    </PinPrompt>
  );
}
