import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { CameraProblemPanel } from '../components/scanner/CameraProblemPanel';
import { CameraStage } from '../components/scanner/CameraStage';
import { SPACE } from '../constants/layout';
import { useCodeReader } from '../hooks/scanner/useCodeReader';

const TITLE = 'Read a code';

/** Reads any QR code into a field of the previous screen. */
export function ReadCodeScreen({ navigation, route }) {
  const { returnRouteName, hint } = route.params;
  const { camera, returnCode } = useCodeReader(returnRouteName);

  const typeButton = (
    <Button
      label="Type it instead"
      icon="keypad-outline"
      variant="secondary"
      style={styles.typeButton}
      onPress={() => navigation.goBack()}
    />
  );

  if (camera.hasProblem) {
    return (
      <Screen title={TITLE}>
        <CameraProblemPanel camera={camera} />
        {typeButton}
      </Screen>
    );
  }
  return (
    <CameraStage camera={camera} title={TITLE} hint={hint} onCodeScanned={returnCode}>
      {typeButton}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  typeButton: { marginBottom: SPACE.sm },
});
