import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/typography';
import { openStore } from '../redux/openStore';

/** Loads the fonts and the stored data behind the splash screen. */
export function useAppStart(services) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    openStore(services).then(
      (store) => isCurrent && setResult({ store }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, attempt]);

  const isSettled = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isSettled) services.splashScreen.hide();
  }, [isSettled, services]);

  function retryStart() {
    setResult(null);
    setAttempt(attempt + 1);
  }

  return { isSettled, store: result?.store, error: result?.error, retryStart };
}
