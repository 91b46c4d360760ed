import { useWindowDimensions } from 'react-native';
import { SIZE } from '../constants/layout';
import { MAX_FONT_SCALE } from '../constants/typography';

const SHORT_WINDOW_MAX_HEIGHT = 700;
const NARROW_WINDOW_MAX_WIDTH = 360;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isWide: width >= SIZE.twoColumnMinWidth,
    isNarrow: width < NARROW_WINDOW_MAX_WIDTH,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
    hasLargeText: fontScale > MAX_FONT_SCALE.compact,
  };
}
