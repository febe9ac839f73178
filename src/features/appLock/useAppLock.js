import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../device';
import { useAccountValue } from '../../offline';

export function useIsAppLockEnabled() {
  return useAccountValue('appLock.isEnabled', false);
}

/**
 * Locks at launch and in the background, and prompts once on each return. `isCovered` is also true
 * in the iOS app switcher, where the app is inactive but not yet locked.
 */
export function useAppLock() {
  const { t } = useTranslation('appLock');
  const { biometrics, system } = useDeviceAdapters();
  const [isEnabled] = useIsAppLockEnabled();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  const isPromptDue = useRef(isEnabled);
  const isPromptOpen = useRef(false);

  async function unlockApp() {
    if (isPromptOpen.current) return;
    isPromptDue.current = false;
    isPromptOpen.current = true;
    try {
      // Only the phone's owner can remove its passcode, and must not be locked out by doing so.
      const isOwner =
        !(await biometrics.hasScreenLock()) || (await biometrics.authenticateOwner(t('prompt')));
      if (isOwner) setIsLocked(false);
    } finally {
      isPromptOpen.current = false;
    }
  }

  const promptIfDue = useEffectEvent(() => isPromptDue.current && unlockApp());

  const handleAppStateChange = useEffectEvent((appState) => {
    setIsInactive(appState === 'inactive');
    if (appState === 'active') promptIfDue();
    // Android's passcode prompt itself sends the app to the background.
    if (appState === 'background' && isEnabled && !isPromptOpen.current) {
      isPromptDue.current = true;
      setIsLocked(true);
      Keyboard.dismiss();
    }
  });

  useEffect(() => {
    if (AppState.currentState !== 'background') promptIfDue();
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  useEffect(() => (isEnabled ? system.hideRecentsPreview() : undefined), [system, isEnabled]);

  return { isLocked, isCovered: isLocked || (isEnabled && isInactive), unlockApp };
}
