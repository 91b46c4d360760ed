import { useDispatch } from 'react-redux';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { NewPinPrompt } from '../components/pin/NewPinPrompt';
import { useServices } from '../hooks/useServices';
import { setUpParent } from '../redux/thunks/installationThunks';

export function PinSetupScreen({ navigation }) {
  const dispatch = useDispatch();
  const { api } = useServices();
  return (
    <Screen>
      <NewPinPrompt
        title="Set an administrator PIN"
        message="Four digits. It protects Settings."
        onChosen={(pin) => dispatch(setUpParent(pin))}
      >
        {api && (
          <Button
            label="Already have a sync key?"
            variant="text"
            onPress={() => navigation.navigate('JoinWorkspace', { role: 'parent' })}
          />
        )}
      </NewPinPrompt>
    </Screen>
  );
}
