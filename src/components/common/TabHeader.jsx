import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';

/** The large title of a tab, with `caption` above it and `children` at the end of the line. */
export function TabHeader({ caption, title, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="caption" tone="tertiary" isCompact>
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingTop: SPACE.sm,
  },
  titles: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
