import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/colors';

const { brand, brandLight, white, sun } = FIXED_COLORS;

export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={brand} />
      <G transform="rotate(-6 48 22)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M30 42 48 21l18 21" stroke={brandLight} strokeWidth={3.5} />
        <Rect x={15} y={40} width={66} height={38} rx={9} fill={white} />
        <Path d="m36 59 8.5 8.5L61 51" stroke={brand} strokeWidth={7} />
      </G>
      <Circle cx={48} cy={21} r={4.5} fill={sun} />
    </Svg>
  );
}
