import { StyleSheet, View } from 'react-native';
import { Columns, useColumnsMaxWidth } from '../components/common/Columns';
import { MessagePanel } from '../components/common/MessagePanel';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { LabelAction } from '../components/labels/LabelAction';
import { LabelImage } from '../components/labels/LabelImage';
import { SPACE } from '../constants/layout';
import { useQrLabel } from '../hooks/labels/useQrLabel';
import { useWindowLayout } from '../hooks/useWindowLayout';

const LABEL_MAX_WIDTH = 420;
// On a phone, this share of the window's height leaves the actions in view below the label.
const LABEL_WIDTH_PER_WINDOW_HEIGHT = 0.39;

export function QrLabelScreen({ route }) {
  const { label, imageRef, ...actions } = useQrLabel(route.params.itemId);
  const { width, height, isWide } = useWindowLayout();
  const maxWidth = useColumnsMaxWidth();
  const labelWidth = Math.min(
    LABEL_MAX_WIDTH,
    isWide
      ? width / 2 - SPACE.xxl
      : Math.min(width - SPACE.xxl, height * LABEL_WIDTH_PER_WINDOW_HEIGHT),
  );

  if (!label) {
    return (
      <Screen title="QR label">
        <MessagePanel
          icon="qr-code-outline"
          title="No label"
          message="This item was deleted or no longer uses a QR code."
        />
      </Screen>
    );
  }
  return (
    <Screen title="QR label" maxWidth={maxWidth}>
      <Columns>
        <View style={styles.label}>
          <LabelImage ref={imageRef} label={label} width={labelWidth} />
        </View>
        <LabelActions {...actions} />
      </Columns>
    </Screen>
  );
}

function LabelActions(actions) {
  return (
    <>
      <View style={styles.actions}>
        <LabelAction
          icon="download-outline"
          label="Save image"
          isBusy={actions.isSaving}
          onPress={actions.saveImage}
        />
        <LabelAction
          icon="share-outline"
          label="Share"
          isBusy={actions.isSharing}
          onPress={actions.shareImage}
        />
        <LabelAction
          icon="print-outline"
          label="Print"
          isBusy={actions.isPrinting}
          onPress={actions.printLabel}
        />
      </View>
      {actions.isPhotoAccessDenied ? (
        <Notice
          tone="warning"
          title="Flipsign is not allowed to add photos"
          message="Allow it in the device’s settings, or use Share or Print. Flipsign never reads your photos."
          action={{ label: 'Open device settings', onPress: actions.openDeviceSettings }}
        />
      ) : (
        <Notice
          title="Stick it where the job is done"
          message="Staff scan it there to confirm the item."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: SPACE.md },
});
