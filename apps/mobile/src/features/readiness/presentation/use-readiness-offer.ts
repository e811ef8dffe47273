import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useLocationFeature } from '@/features/location/presentation/location-context';

/** Offers the readiness screen when a new user allows location on the map. */
export function useReadinessOffer(): void {
  const { toasts } = useCore();
  const { store } = useLocationFeature();
  const isMapShown = usePathname() === '/';

  useEffect(() => {
    if (!isMapShown) return;
    return store.subscribe(({ access }, previous) => {
      if (previous.access !== 'undetermined' || access !== 'granted') return;
      toasts.showMessage(t('readiness.offer.message'), {
        label: t('readiness.offer.action'),
        onPress: () => router.navigate('/readiness'),
      });
    });
  }, [isMapShown, store, toasts]);
}
