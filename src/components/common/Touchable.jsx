import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of everything tappable. `pressedStyle` replaces the default press feedback.
 * `onPress` gets no event, and its result is not awaited.
 */
export function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
