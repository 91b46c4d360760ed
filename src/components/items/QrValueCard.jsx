import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FOLDER_LABELS } from '../../domain/labels';
import { MAX_LENGTH } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useQrValueField } from '../../hooks/useQrValueField';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CodeField } from '../common/CodeField';
import { Notice } from '../common/Notice';
import { Chip } from '../common/Chip';
import { getFieldProps } from '../settings/getFieldProps';

const MAX_NAMED_ITEM_COUNT = 5;

function describeItems(items) {
  const names = items
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(
      ({ title, folder, active }) =>
        `${title} (${FOLDER_LABELS[folder]}${active ? '' : ', on hold'})`,
    );
  const unnamedCount = items.length - names.length;
  return [...names, ...(unnamedCount > 0 ? [`and ${unnamedCount} more`] : [])].join('\n');
}

/** The QR string with the ways to fill it. It stays mounted, and is empty for a tap item. */
export function QrValueCard({ form, item, inputRef, isSaved, onShowLabel }) {
  const { itemsWithSameValue, isReplacingValue, generateValue, readFromLabel } = useQrValueField(
    form,
    item,
  );
  if (form.values.kind !== 'qr') return null;
  return (
    <Card>
      <CodeField
        ref={inputRef}
        label="QR string"
        hint="Staff type this if the label will not scan."
        lengthLimit={MAX_LENGTH.qrValue}
        returnKeyType="done"
        {...getFieldProps(form, 'qrValue')}
      />
      <View style={styles.sources}>
        <Chip role="button" label="Generate" icon="sparkles-outline" onPress={generateValue} />
        <Chip role="button" label="Read from a label" icon="scan-outline" onPress={readFromLabel} />
      </View>
      {isReplacingValue && (
        <Notice
          tone="warning"
          title="Labels already printed will stop matching"
          message="After saving, print a new label for this item."
        />
      )}
      {itemsWithSameValue.length > 0 && (
        <Notice
          icon="link"
          title={`Shares a label with ${formatCount(itemsWithSameValue.length, 'other item')}`}
          message={describeItems(itemsWithSameValue)}
        />
      )}
      <Button
        label={isSaved ? 'Show QR' : 'Save and show QR'}
        icon="qr-code-outline"
        variant="secondary"
        onPress={onShowLabel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: -SPACE.xs },
});
