import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { FOLDER_LABELS } from '../../domain/labels';
import { MAX_LENGTH } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useQrValueField } from '../../hooks/items/useQrValueField';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { CodeField } from '../common/CodeField';
import { getFieldProps } from '../common/getFieldProps';
import { Notice } from '../common/Notice';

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

/**
 * The QR string with the ways to fill it. For a tap item it renders nothing but stays
 * mounted, because a remount would apply the route's last `scannedCode` again.
 */
export function QrValueCard({ form, item, inputRef, onLayout, children }) {
  const { itemsWithSameValue, generateValue, readFromLabel } = useQrValueField(form, item);
  if (form.values.kind !== 'qr') return null;
  return (
    <Card onLayout={onLayout}>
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
      {itemsWithSameValue.length > 0 && (
        <Notice
          icon="link"
          title={`Shares a label with ${formatCount(itemsWithSameValue.length, 'other item')}`}
          message={describeItems(itemsWithSameValue)}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginTop: -SPACE.xs },
});
