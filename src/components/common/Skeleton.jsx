import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { rowStyles } from './ListRow';
import { RowGroup } from './RowGroup';

/** The loading state of a list. */
export function Skeleton({ rowCount = 3 }) {
  const fill = { backgroundColor: useTheme().colors.inset };
  return (
    <RowGroup accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '64%' }]} />
            <View style={[styles.line, fill, { width: '36%' }]} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: CORNER.tile },
  lines: { flex: 1, gap: SPACE.sm },
  line: { height: 12, borderRadius: CORNER.round },
});
