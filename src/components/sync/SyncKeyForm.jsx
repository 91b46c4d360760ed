import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CodeField } from '../common/CodeField';
import { MessagePanel } from '../common/MessagePanel';

const INSTRUCTION = 'On the parent device, open Settings → Sync to show the key.';

/** `form` is the result of `useSyncKeyForm`. */
export function SyncKeyForm({ form }) {
  const { isShort } = useWindowLayout();
  const scanButton = (
    <Button label="Scan the key" icon="scan-outline" variant="secondary" onPress={form.scanKey} />
  );
  return (
    <>
      {isShort ? (
        <Card>
          <AppText tone="secondary">{INSTRUCTION}</AppText>
          {scanButton}
        </Card>
      ) : (
        <MessagePanel icon="qr-code-outline" title="Enter the sync key" message={INSTRUCTION}>
          {scanButton}
        </MessagePanel>
      )}
      <CodeField
        isAsciiOnly
        label="Sync key"
        hint="Or type it. Capitals and dashes do not matter."
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        returnKeyType="go"
        value={form.keyText}
        error={form.error}
        onChangeText={form.changeKeyText}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
