import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { getScannedText } from '../../domain/qrMatching';
import { useServices } from '../useServices';
import { useCamera } from './useCamera';

/** Returns the first code seen to `returnRouteName`, as the route parameter `scannedCode`. */
export function useCodeReader(returnRouteName) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const camera = useCamera();
  const isFinishedRef = useRef(false);

  function returnCode(event) {
    const text = getScannedText(event).trim();
    if (text === '' || isFinishedRef.current || !navigation.isFocused()) return;
    isFinishedRef.current = true;
    haptics.playSuccess();
    navigation.popTo(returnRouteName, { scannedCode: { text } }, { merge: true });
  }

  return { camera, returnCode };
}
