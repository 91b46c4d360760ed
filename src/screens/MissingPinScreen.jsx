import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Page } from '../components/common/Screen';
import { NewPinPrompt } from '../components/pin/NewPinPrompt';
import { SPACE } from '../constants/layout';
import { savePin } from '../redux/thunks/pinThunks';

/** Shown when secure storage came back empty, as it does after an Android device restore. */
export function MissingPinScreen() {
  const dispatch = useDispatch();
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <NewPinPrompt
          title="Set a new PIN"
          message="Your checklists and history are here, but the PIN did not come with them."
          onChosen={(pin) => dispatch(savePin(pin))}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg },
});
