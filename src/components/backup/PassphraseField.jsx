import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { hasOuterWhitespace } from '../../domain/passphrase';
import { CodeField } from '../common/CodeField';
import { IconButton } from '../common/IconButton';

const OUTER_SPACE_HINT = 'The space at the start or end counts too';

/**
 * The field `name` of the formik `form`. It is a `CodeField`, so a keyboard rewrites no quote or
 * dash while the text is visible. With `onToggleVisibility`, it has a show/hide button.
 */
export function PassphraseField({
  form,
  name,
  hint,
  isVisible,
  onToggleVisibility,
  ...fieldProps
}) {
  const value = form.values[name];
  return (
    <CodeField
      value={value}
      onChangeText={form.handleChange(name)}
      hint={hasOuterWhitespace(value) ? OUTER_SPACE_HINT : hint}
      error={form.submitCount > 0 ? form.errors[name] : undefined}
      secureTextEntry={!isVisible}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
      trailing={
        onToggleVisibility && (
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide passphrase' : 'Show passphrase'}
            onPress={onToggleVisibility}
            style={styles.toggle}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { borderWidth: 0, marginRight: SPACE.xs },
});
