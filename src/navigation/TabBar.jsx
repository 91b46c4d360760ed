import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { CORNER, SIZE, SPACE } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';

const TAB_ICONS = {
  Today: 'checkmark-circle',
  Board: 'grid',
  Calendar: 'calendar',
  Settings: 'settings',
};

// VoiceOver does not announce the 'tab' role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.page }}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.card, borderColor: colors.border },
          { paddingBottom: Math.max(insets.bottom - SPACE.xs, SPACE.sm) },
        ]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && { backgroundColor: colors.accent.fill }]}
              >
                <Icon
                  name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  tone={tone}
                  size={22}
                />
              </View>
              <AppText variant="captionLabel" tone={tone} isCompact>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  tab: { flex: 1, maxWidth: 200, minHeight: SIZE.touchTarget, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
});
