import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useCore } from '@/core/core-context';

import { useLicenceFeature } from '../licence-context';

/** Restores the licence from the link that opened the screen. */
export function useKeyLink(): void {
  const { toasts } = useCore();
  const { restoreLicence } = useLicenceFeature();
  // A repeated parameter arrives as an array.
  const keyText = useLocalSearchParams().key?.toString();

  useEffect(() => {
    if (keyText !== undefined) toasts.reportFailure(restoreLicence(keyText));
  }, [keyText, restoreLicence, toasts]);
}
