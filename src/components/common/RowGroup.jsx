import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/** One row's part of a card, for virtualised lists whose rows have no common container. */
export function RowFrame({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children, style, ...viewProps }) {
  const { cardShadow } = useTheme();
  const rows = Children.toArray(children);
  return (
    <View style={[styles.group, { boxShadow: cardShadow }, style]} {...viewProps}>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: CORNER.card },
  frame: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: CORNER.card, borderTopRightRadius: CORNER.card },
  last: { borderBottomLeftRadius: CORNER.card, borderBottomRightRadius: CORNER.card },
});
