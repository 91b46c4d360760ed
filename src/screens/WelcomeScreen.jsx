import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGlow } from '../components/app/BrandGlow';
import { Logo } from '../components/app/Logo';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { ScrollPage } from '../components/common/ScrollPage';
import { Section } from '../components/common/Section';
import { SPACE } from '../constants/layout';
import { useServices } from '../hooks/useServices';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function WelcomeScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const hasServer = useServices().api !== null;
  return (
    <ScrollPage backdrop={<BrandGlow />} contentStyle={{ paddingBottom: bottom + SPACE.lg }}>
      <View style={styles.brand}>
        <Logo size={isShort ? 72 : 104} />
        <AppText role="heading" variant="display" style={styles.name}>
          Flipsign
        </AppText>
        <AppText tone="secondary" isCentered>
          Open and close with nothing missed.
        </AppText>
      </View>
      <Section title="How will this device be used?" style={styles.roles}>
        <RowGroup>
          <ListRow
            icon="checkbox-outline"
            title="Parent (input)"
            subtitle="Staff check items and sign off here. Use one per workplace."
            onPress={() => navigation.navigate('PinSetup')}
            style={styles.role}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="eye-outline"
            tone={hasServer ? 'accent' : 'neutral'}
            title="Child (view)"
            subtitle={
              hasServer
                ? 'Shows progress and history. Nothing can be changed.'
                : 'Unavailable: this version of Flipsign was built without a sync server.'
            }
            onPress={
              hasServer ? () => navigation.navigate('JoinWorkspace', { role: 'child' }) : undefined
            }
            style={styles.role}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" tone="tertiary" isCentered>
        No account. No ads.
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  name: { marginTop: SPACE.md },
  roles: { gap: SPACE.md },
  role: { paddingVertical: SPACE.lg },
});
