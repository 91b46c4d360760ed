import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IsCoveredByGateContext, useAdminAccess } from '../../hooks/useAdminAccess';
import { Screen } from '../common/Screen';
import { ScrollPage } from '../common/ScrollPage';
import { PinGate } from './PinGate';

/**
 * Covers a Settings screen with the PIN gate while Settings is locked. The screen mounts at the
 * first unlock and then stays mounted, so an unsaved edit survives the idle lock.
 */
export function AdminGuard({ isTab = false, children }) {
  const { isUnlocked, recordActivity } = useAdminAccess();
  const isGateShown = useIsFocused() && !isUnlocked;
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => {
    if (isGateShown) Keyboard.dismiss();
  }, [isGateShown]);

  const GateLayout = isTab ? ScrollPage : Screen;

  function observeTouch() {
    recordActivity();
    return false;
  }

  return (
    <>
      <View
        onStartShouldSetResponderCapture={observeTouch}
        style={isUnlocked ? styles.visible : styles.hidden}
      >
        <IsCoveredByGateContext value={!isUnlocked}>
          {wasUnlocked && children}
        </IsCoveredByGateContext>
      </View>
      {isGateShown && (
        <GateLayout>
          <PinGate />
        </GateLayout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
