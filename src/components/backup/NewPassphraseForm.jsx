import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { MIN_PASSPHRASE_LENGTH } from '../../domain/passphrase';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { PassphraseField } from './PassphraseField';

export function NewPassphraseForm({ form }) {
  const [isVisible, setIsVisible] = useState(false);
  const repeatedInputRef = useRef(null);
  return (
    <Card style={styles.card}>
      <PassphraseField
        form={form}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters`}
        isVisible={isVisible}
        onToggleVisibility={() => setIsVisible(!isVisible)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedInputRef.current.focus()}
      />
      <PassphraseField
        ref={repeatedInputRef}
        form={form}
        name="repeatedPassphrase"
        label="Repeat passphrase"
        isVisible={isVisible}
      />
      <Notice
        tone="warning"
        title="A lost passphrase cannot be recovered"
        message="Nobody can open the backup without it, so write it down."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
});
