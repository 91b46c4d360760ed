import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A card for an empty, error or finished state. `children` holds its buttons. */
export function MessagePanel({ icon, tone = 'accent', title, message, children }) {
  return (
    <Card style={styles.panel}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} isLarge />
        <AppText role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACE.xl },
  summary: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.sm },
  actions: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: SPACE.md },
  title: { marginTop: SPACE.sm },
});
