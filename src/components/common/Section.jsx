import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';

/** A titled part of a screen, with an optional `action` beside the title. */
export function Section({ title, action, style, children, ...viewProps }) {
  return (
    <View style={[styles.section, style]} {...viewProps}>
      <View style={[styles.header, !action && styles.headerWithoutAction]}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  headerWithoutAction: { paddingVertical: SPACE.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
