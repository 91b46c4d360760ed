import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '../../constants/colors';
import { CORNER, SIZE, SPACE } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ToastHost } from '../common/ToastHost';
import { ScanFrame } from './ScanFrame';

const { white, black, cameraScrim } = FIXED_COLORS;

const MAX_FRAME_SIZE = 340;

const WAITING_HINTS = {
  checking: 'Checking camera access…',
  asking: 'Allow Flipsign to use the camera. It only reads QR codes and keeps no pictures.',
  starting: 'Starting the camera…',
};

/**
 * The full-screen camera, black from its first frame. `camera` is the result of `useCamera`.
 * While `tone` is set, a toast replaces `hint`. `children` is the content of the sheet below.
 */
export function CameraStage({ camera, title, hint, tone, onCodeScanned, children }) {
  const { Preview } = useServices().camera;
  const { colors } = useTheme();
  const { width, height, isShort, hasLargeText } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const heightShare = isShort || hasLargeText ? 0.27 : 0.36;
  const frameSize = Math.round(Math.min(width * 0.7, height * heightShare, MAX_FRAME_SIZE));
  const isRunning = camera.state === 'running';

  return (
    <View style={styles.stage}>
      <StatusBar style="light" />
      {camera.isPreviewMounted && (
        <Preview
          isTorchOn={camera.isTorchOn}
          onCodeScanned={onCodeScanned}
          onReady={camera.markRunning}
          onError={camera.markFailed}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <ScreenHeader
          title={title}
          foregroundColor={white}
          buttonStyle={styles.headerButton}
          action={isRunning && <TorchButton camera={camera} />}
        />
      </View>
      <ScanFrame size={frameSize} tone={tone}>
        {camera.state === 'asking' && <Icon name="camera-outline" color={white} size={44} />}
        {!isRunning && camera.state !== 'asking' && <ActivityIndicator aria-hidden color={white} />}
      </ScanFrame>
      <View style={styles.scrim}>
        <View style={[styles.feedback, isShort && styles.shortFeedback]}>
          {!tone && (
            <AppText isCentered isCompact style={styles.hint}>
              {WAITING_HINTS[camera.state] ?? hint}
            </AppText>
          )}
          <ToastHost topOffset={0} />
        </View>
        <ScrollView
          bounces={false}
          style={[styles.sheet, { backgroundColor: colors.card, maxHeight: height * 0.45 }]}
          contentContainerStyle={[
            styles.sheetContent,
            { paddingBottom: Math.max(insets.bottom, SPACE.sm) },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

function TorchButton({ camera: { isTorchOn, toggleTorch } }) {
  return (
    <IconButton
      role="switch"
      label="Torch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      iconColor={isTorchOn ? black : white}
      style={[styles.headerButton, isTorchOn && { backgroundColor: white }]}
      onPress={toggleTorch}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: black },
  scrim: { flexGrow: 1, backgroundColor: cameraScrim },
  headerButton: { backgroundColor: cameraScrim, borderColor: FIXED_COLORS.progressTrack },
  feedback: { flexGrow: 1, minHeight: 84, marginTop: SPACE.xl, zIndex: 1 },
  shortFeedback: { marginTop: SPACE.md },
  hint: { color: white, paddingHorizontal: SPACE.xl },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.columnMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  sheetContent: { gap: SPACE.xs, padding: SPACE.lg },
});
