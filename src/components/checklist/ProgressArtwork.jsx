import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/colors';

const { white, brand, sun, moon, folderGradients } = FIXED_COLORS;

const STARS = [
  { cx: 62, cy: 14, r: 1 },
  { cx: 84, cy: 26, r: 1.4 },
  { cx: 96, cy: 58, r: 1 },
  { cx: 170, cy: 20, r: 1.2 },
];

/** The background of the progress card: a sunrise for opening, a night sky for closing. */
export const ProgressArtwork = memo(function ProgressArtwork({ folder }) {
  const gradientId = useId();
  const [startColor, endColor] = folderGradients[folder];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width={180} height={128} viewBox="0 -20 180 128" style={styles.scene}>
        {folder === 'opening' ? (
          <>
            <Circle cx={124} cy={58} r={74} fill={white} opacity={0.07} />
            <Circle cx={124} cy={58} r={48} fill={sun} opacity={0.2} />
            <Circle cx={124} cy={58} r={26} fill={sun} />
            <Path d="M0 108C50 104 70 68 116 68c26 0 40 10 64 6v34z" fill={brand} />
          </>
        ) : (
          <>
            <Circle cx={132} cy={44} r={50} fill={white} opacity={0.06} />
            <Path d="M133 21a22 22 0 1 0 20 31 21 21 0 0 1-20-31z" fill={moon} />
            {STARS.map((star) => (
              <Circle key={star.cx} {...star} fill={moon} />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', right: -6, bottom: 0 },
});
