import { Dimensions } from 'react-native';

/** Call before rendering. Jest's default window gets the tablet layout and large text. */
export function setWindowSize({ width, height }) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}
