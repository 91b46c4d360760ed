import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// Must run at module scope, before the first render hides the splash screen.
preventAutoHideAsync();

export const splashScreen = { hide };
