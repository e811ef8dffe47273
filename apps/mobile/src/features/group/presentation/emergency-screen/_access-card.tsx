import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

/** Raising never waits for a permission, so its remedy is offered alongside. */
export function AccessCard(): ReactNode {
  const access = useLocationState((state) => state.access);
  if (access === null || access === 'granted') return null;

  return (
    <Card>
      <LocationAccessNotice access={access} />
    </Card>
  );
}
