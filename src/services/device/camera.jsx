import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** `autofocus` stays unset, because 'on' focuses once and then locks the focus. */
function Preview({ isTorchOn, onCodeScanned, onReady, onError, style }) {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      facing="back"
      onBarcodeScanned={onCodeScanned}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = {
  Preview,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};
