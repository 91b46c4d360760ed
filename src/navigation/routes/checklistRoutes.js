import { ReadCodeScreen } from '../../screens/ReadCodeScreen';
import { ScannerScreen } from '../../screens/ScannerScreen';

export const checklistRoutes = {
  firstLaunch: { ReadCode: ReadCodeScreen },
  parent: {
    Scanner: ScannerScreen,
    ReadCode: ReadCodeScreen,
  },
  child: { ReadCode: ReadCodeScreen },
};
