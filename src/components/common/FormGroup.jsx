import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** Gives a control that is not a text input the label and error of a `TextField`. */
export function FormGroup({ label, caption, error, children }) {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      {children}
      {caption && (
        <AppText variant="caption" tone="tertiary">
          {caption}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
});
