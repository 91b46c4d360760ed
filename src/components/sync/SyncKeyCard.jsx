import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { useSyncKeySharing } from '../../hooks/sync/useSyncKeySharing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { QrCode } from '../labels/QrCode';

const QR_CODE_SIZE = 184;

export function SyncKeyCard({ syncKey }) {
  const { keyText, isPrinting, copyKey, printKey } = useSyncKeySharing(syncKey);
  return (
    <Section title="Sync key">
      <Card>
        <View accessible role="img" aria-label="QR code of the sync key" style={styles.code}>
          <QrCode value={keyText} size={QR_CODE_SIZE} />
        </View>
        <AppText variant="code" isCentered selectable>
          {keyText}
        </AppText>
        <AppText variant="smallBody" tone="secondary" isCentered>
          Anyone with this key can view your records. Print it and keep it safe: with the PIN, it
          brings everything back if this device breaks.
        </AppText>
        <View style={styles.actions}>
          <Button
            label="Copy"
            icon="copy-outline"
            variant="secondary"
            style={styles.action}
            onPress={copyKey}
          />
          <Button
            label="Print"
            icon="print-outline"
            variant="secondary"
            isBusy={isPrinting}
            style={styles.action}
            onPress={printKey}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: CORNER.tile, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
