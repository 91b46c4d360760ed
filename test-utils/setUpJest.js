import '@shopify/flash-list/jestSetup';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// FlashList's setup provides the measurements (a 900 pt viewport, 100 pt rows). It also replaces
// FlashList with an export that version 2.0.2 lacks, so that replacement is reverted.
jest.dontMock('@shopify/flash-list');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An icon whose font is not loaded updates its state after the render, outside act().
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

// Reanimated warns when React Native's mock of ScrollView has no native node to observe.
ScrollView.prototype.getScrollableNode = () => 1;

setUpTests();
