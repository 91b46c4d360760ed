import { useDispatch } from 'react-redux';
import { Screen } from '../components/common/Screen';
import { NewPinPrompt } from '../components/pin/NewPinPrompt';
import { savePin } from '../redux/thunks/pinThunks';
import { showToast } from '../services/toast';

export function ChangePinScreen({ navigation }) {
  const dispatch = useDispatch();

  async function changePin(pin) {
    await dispatch(savePin(pin));
    showToast({ tone: 'success', title: 'PIN changed' });
    navigation.goBack();
  }

  return (
    <Screen title="Change PIN">
      <NewPinPrompt
        title="Choose a new PIN"
        message="Four digits. The old PIN stops working."
        onChosen={changePin}
      />
    </Screen>
  );
}
