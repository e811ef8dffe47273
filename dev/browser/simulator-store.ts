import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LocationAccess } from '@/features/location/domain/location-provider';

export interface SimulatorState {
  readonly gps: 'walking' | 'standing' | 'inaccurate' | 'no-fix';
  readonly access: LocationAccess;
  /** `silent` keeps sockets open and discards their data. */
  readonly network: 'online' | 'silent' | 'offline';
  readonly messagingApps: 'installed' | 'missing';
  readonly isDemoMapPending: boolean;
}

/** The control panel's settings. They survive a reload. */
export const simulatorStore = createStore<SimulatorState>()(
  persist(
    (): SimulatorState => ({
      gps: 'walking',
      access: 'granted',
      network: 'online',
      messagingApps: 'installed',
      isDemoMapPending: true,
    }),
    { name: 'simulator' }
  )
);
