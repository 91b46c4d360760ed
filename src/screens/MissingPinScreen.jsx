import { useDispatch } from 'react-redux';
import { ScrollPage } from '../components/common/ScrollPage';
import { NewPinPrompt } from '../components/pin/NewPinPrompt';
import { savePin } from '../redux/thunks/pinThunks';

/** Shown when secure storage came back empty, as it does after an Android device restore. */
export function MissingPinScreen() {
  const dispatch = useDispatch();
  return (
    <ScrollPage>
      <NewPinPrompt
        title="Set a new PIN"
        message="Your checklists and history are here, but the PIN did not come with them."
        onChosen={(pin) => dispatch(savePin(pin))}
      />
    </ScrollPage>
  );
}
