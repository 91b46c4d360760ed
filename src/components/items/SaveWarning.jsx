import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A consequence of saving. It sits above the Save button, where scrolling cannot hide it. */
export function SaveWarning({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.warning}>
      <Icon name="alert-circle" tone="warning" size={SIZE.iconSmall} />
      <AppText variant="captionLabel" tone="warning" isCompact style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  message: { flexShrink: 1 },
});
