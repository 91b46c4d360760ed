import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { Page } from './Screen';

/** A page without a header: one scrolling column, centred vertically, over an optional `backdrop`. */
export function ScrollPage({ backdrop, contentStyle, children }) {
  return (
    <Page>
      {backdrop}
      <ScrollView contentContainerStyle={[styles.content, contentStyle]}>{children}</ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.columnMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
});
