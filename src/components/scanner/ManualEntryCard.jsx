import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CodeField } from '../common/CodeField';

/** `entry` is the result of `useManualEntry`. */
export function ManualEntryCard({ entry, label, isAsciiOnly, shouldFocus }) {
  return (
    <Card>
      <CodeField
        label={label}
        hint="It is printed under the QR code. Capitals matter."
        value={entry.text}
        error={entry.error}
        isAsciiOnly={isAsciiOnly}
        autoFocus={shouldFocus}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={entry.changeText}
        onSubmitEditing={entry.submitCode}
      />
      {entry.errorDetail && (
        <AppText variant="caption" tone="error" style={styles.errorDetail}>
          {entry.errorDetail}
        </AppText>
      )}
      <Button label="Check code" onPress={entry.submitCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  errorDetail: { marginTop: -SPACE.md, marginLeft: SIZE.iconSmall + SPACE.xs },
});
