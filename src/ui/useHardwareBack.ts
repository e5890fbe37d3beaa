import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back action with `onBack` for as long as it is defined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
