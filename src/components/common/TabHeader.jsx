import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from './AppText';

/** The large title of a tab, with `caption` above it and `children` at the end of the line. */
export function TabHeader({ caption, title, children }) {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isCaptionOnOwnLine = isNarrow || hasLargeText;
  const captionText = (
    <AppText variant="caption" tone="tertiary" isCompact>
      {caption}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {isCaptionOnOwnLine && captionText}
      <View style={styles.row}>
        <View style={styles.titles}>
          {!isCaptionOnOwnLine && captionText}
          <AppText role="heading" variant="title" isCompact>
            {title}
          </AppText>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  titles: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
