import { useNavigation } from '@react-navigation/native';
import { usePinGate } from '../../hooks/pin/usePinGate';
import { Button } from '../common/Button';
import { PinPrompt } from './PinPrompt';

export function PinGate() {
  const navigation = useNavigation();
  const { isLockedOut, error, submitPin } = usePinGate();
  return (
    <PinPrompt
      title={isLockedOut ? 'Too many wrong tries' : 'Enter administrator PIN'}
      message="Settings are protected."
      error={error}
      isDisabled={isLockedOut}
      onSubmit={submitPin}
    >
      <Button label="Forgot PIN?" variant="text" onPress={() => navigation.navigate('ForgotPin')} />
    </PinPrompt>
  );
}
