import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { MessagePanel } from '../components/common/MessagePanel';
import { Screen } from '../components/common/Screen';
import { ToastHost } from '../components/common/ToastHost';
import { CameraProblemPanel } from '../components/scanner/CameraProblemPanel';
import { CameraStage } from '../components/scanner/CameraStage';
import { ManualEntryCard } from '../components/scanner/ManualEntryCard';
import { ScanTarget } from '../components/scanner/ScanTarget';
import { SPACE } from '../constants/layout';
import { isAsciiText } from '../domain/text';
import { useItemScanner } from '../hooks/scanner/useItemScanner';

const TITLE = 'Scan code';

export function ScannerScreen({ navigation, route }) {
  const scanner = useItemScanner(route.params);

  if (!scanner.item) {
    return (
      <Screen title={TITLE}>
        <MessagePanel
          icon="pause-outline"
          tone="neutral"
          title="This item has changed"
          message="It was put on hold, deleted or no longer needs a code. Nothing was confirmed."
        >
          <Button label="Back to Today" onPress={() => navigation.goBack()} />
        </MessagePanel>
      </Screen>
    );
  }

  const isManual = scanner.isTyping || scanner.camera.hasProblem;
  return (
    <>
      {isManual ? <ManualView scanner={scanner} /> : <CameraView scanner={scanner} />}
      <ConfirmSheet confirmation={scanner.confirmation} />
    </>
  );
}

function CameraView({ scanner }) {
  const mismatchTone = scanner.isMismatched ? 'error' : undefined;
  return (
    <CameraStage
      camera={scanner.camera}
      title={TITLE}
      hint="Point the camera at this item’s QR code."
      tone={scanner.isMatched ? 'success' : mismatchTone}
      onCodeScanned={scanner.checkScannedCode}
    >
      <ScanTarget
        title={scanner.item.title}
        locationName={scanner.locationName}
        style={styles.target}
      />
      <Button
        label="Type the code instead"
        icon="keypad-outline"
        variant="secondary"
        onPress={() => scanner.setIsTyping(true)}
      />
      <Button label="Label missing?" variant="text" onPress={scanner.reportMissingLabel} />
    </CameraStage>
  );
}

function ManualView({ scanner }) {
  const { item, camera, isTyping } = scanner;
  return (
    <>
      <Screen title={TITLE}>
        <Card>
          <ScanTarget title={item.title} locationName={scanner.locationName} />
        </Card>
        {!isTyping && <CameraProblemPanel camera={camera} />}
        <ManualEntryCard
          entry={scanner.manualEntry}
          label={isTyping ? 'Type the code' : 'Or type the code'}
          isAsciiOnly={isAsciiText(item.qrValue)}
          shouldFocus={isTyping}
        />
        {isTyping && (
          <Button
            label="Scan instead"
            icon="scan-outline"
            variant="secondary"
            onPress={() => scanner.setIsTyping(false)}
          />
        )}
        <Button label="Label missing?" variant="text" onPress={scanner.reportMissingLabel} />
      </Screen>
      {/* On iOS the app's own toasts are drawn below this modal screen. */}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: SPACE.sm },
});
