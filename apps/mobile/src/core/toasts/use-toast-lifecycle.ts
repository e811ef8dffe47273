import { durationsMs } from '@northing/design';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '../core-context';

/** Announces each toast, and dismisses it after a timeout. */
export function useToastLifecycle(): void {
  const { store, dismissToast } = useCore().toasts;
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'error' ? durationsMs.errorToast : durationsMs.toast
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);
}
