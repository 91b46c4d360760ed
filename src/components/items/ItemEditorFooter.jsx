import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { Button } from '../common/Button';
import { SaveWarning } from './SaveWarning';

/** `editor` is the result of `useItemEditor`. */
export function ItemEditorFooter({ editor }) {
  return (
    <>
      {editor.willInvalidateLabels && (
        <SaveWarning message="Labels already printed will stop matching" />
      )}
      {editor.willResetCheck && <SaveWarning message="This item will need checking again" />}
      <View style={styles.buttons}>
        {!editor.item && (
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={editor.saveAndAddAnother}
            style={styles.button}
          />
        )}
        {editor.item && editor.form.values.kind === 'qr' && (
          <ShowLabelButton editor={editor} style={styles.button} />
        )}
        <Button label="Save" onPress={editor.saveAndLeave} style={styles.button} />
      </View>
    </>
  );
}

export function ShowLabelButton({ editor, style }) {
  return (
    <Button
      label={editor.isSaved ? 'Show QR' : 'Save and show QR'}
      icon="qr-code-outline"
      variant="secondary"
      onPress={editor.saveAndShowLabel}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
