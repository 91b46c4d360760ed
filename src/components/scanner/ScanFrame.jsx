import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_COLORS, FIXED_COLORS } from '../../constants/colors';

const RADIUS = 24;
const ARM_LENGTH = 20;
const STROKE_WIDTH = 5;

/** The clear square of the camera view, dimmed on both sides. `tone` colours its corners. */
export function ScanFrame({ size, tone, children }) {
  const corner = `M0 ${RADIUS + ARM_LENGTH}V${RADIUS}A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} 0h${ARM_LENGTH}`;
  const cornerScrim = `M0 0V${RADIUS}A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} 0z`;
  const rotations = [0, 90, 180, 270].map((angle) => `rotate(${angle} ${size / 2} ${size / 2})`);
  const canvasSize = size + 2 * STROKE_WIDTH;
  return (
    <View style={styles.row}>
      <View style={styles.scrim} />
      <View style={[styles.frame, { width: size, height: size }]}>
        <Svg
          aria-hidden
          width={canvasSize}
          height={canvasSize}
          viewBox={`${-STROKE_WIDTH} ${-STROKE_WIDTH} ${canvasSize} ${canvasSize}`}
          style={styles.corners}
        >
          {rotations.map((transform) => (
            <Path
              key={transform}
              d={cornerScrim}
              transform={transform}
              fill={FIXED_COLORS.cameraScrim}
            />
          ))}
          {rotations.map((transform) => (
            <Path
              key={transform}
              d={corner}
              transform={transform}
              fill="none"
              stroke={tone ? DARK_COLORS[tone].text : FIXED_COLORS.white}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        {children}
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', zIndex: 1 },
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.cameraScrim },
  frame: { alignItems: 'center', justifyContent: 'center', zIndex: 1 },
  corners: { position: 'absolute', top: -STROKE_WIDTH, left: -STROKE_WIDTH },
});
