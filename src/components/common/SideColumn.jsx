import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';

/** The scrolling right-hand column of a tab on a tablet. */
export function SideColumn({ children }) {
  return (
    <ScrollView style={styles.column} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, flexShrink: 0, width: SIZE.sideColumnWidth },
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingRight: SPACE.lg, paddingBottom: SPACE.lg },
});
