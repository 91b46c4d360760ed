import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error, announced when it appears. Renders nothing without `message`. */
export function FieldError({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" tone="error" size={SIZE.iconSmall} style={styles.icon} />
      <AppText variant="caption" tone="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACE.xs },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
