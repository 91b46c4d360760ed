import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const TWO_COLUMN_MAX_WIDTH = 1040;

/** Returns the `maxWidth` for a `Screen` that shows two columns on a tablet. */
export function useColumnsMaxWidth() {
  return useWindowLayout().isWide ? TWO_COLUMN_MAX_WIDTH : SIZE.columnMaxWidth;
}

/** Gives each child a column: side by side on a tablet, stacked on a phone. */
export function Columns({ children }) {
  const { isWide } = useWindowLayout();
  return (
    <View style={isWide ? styles.row : styles.stack}>
      {Children.map(children, (child) => (
        <View style={[styles.stack, isWide && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.xl },
  column: { flex: 1 },
});
