import { ReadCodeScreen } from '../../screens/ReadCodeScreen';

export const checklistRoutes = {
  firstLaunch: { ReadCode: ReadCodeScreen },
  parent: {
    ReadCode: ReadCodeScreen,
  },
  child: { ReadCode: ReadCodeScreen },
};
