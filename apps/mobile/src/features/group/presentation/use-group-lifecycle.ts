import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '@/core/use-is-foreground';

import type { EmergencyResponse } from '../domain/emergency-notifier';
import { useGroupFeature } from './group-context';
import { getEmergencyTarget } from './use-emergency-summary';
import { useGoTo } from './use-go-to';

/** Skips the reconnection backoff when the app appears. */
export function useForegroundReconnect(): void {
  const { store, connection } = useGroupFeature();
  const isForeground = useIsForeground();

  useEffect(() => {
    const isDisconnected =
      store.getState().connection.status === 'disconnected';
    if (isForeground && isDisconnected) connection.reconnect();
  }, [isForeground, store, connection]);
}

/** Acts on a press of an emergency's notification. */
export function useEmergencyResponses(): void {
  const { emergencyNotifier, emergencyStore } = useGroupFeature();
  const goTo = useGoTo();

  const handleResponse = useEffectEvent(
    ({ emergencyId, action }: EmergencyResponse) => {
      const { emergencies } = emergencyStore.getState();
      const emergency = emergencies.find(({ id }) => id === emergencyId);
      const target = emergency && getEmergencyTarget(emergency);
      if (action === 'go-to' && target) void goTo(target);
      else router.navigate('/emergency');
    }
  );

  useEffect(
    () =>
      emergencyNotifier.subscribeToResponses((response) =>
        handleResponse(response)
      ),
    [emergencyNotifier]
  );
}
