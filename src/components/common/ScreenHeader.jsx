import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen: a back button, a centred title and an optional `action`. */
export function ScreenHeader({ title, action, onBack, foregroundColor, buttonStyle }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Back"
        iconColor={foregroundColor}
        style={buttonStyle}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        role={title ? 'heading' : undefined}
        variant="subheading"
        isCentered
        isCompact
        numberOfLines={2}
        style={[styles.title, foregroundColor && { color: foregroundColor }]}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  action: { minWidth: SIZE.touchTarget },
});
