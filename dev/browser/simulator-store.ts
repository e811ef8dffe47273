import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LocationAccess } from '@/features/location/domain/location-provider';
import type { BluetoothStatus } from '@/features/range-finder/domain/ble-transport';

export interface SimulatorState {
  readonly gps: 'walking' | 'standing' | 'inaccurate' | 'no-fix';
  readonly access: LocationAccess;
  /** `silent` keeps sockets open and discards their data. */
  readonly network: 'online' | 'silent' | 'offline';
  readonly messagingApps: 'installed' | 'missing';
  readonly bluetooth: BluetoothStatus;
  readonly rangeFinder: 'in-range' | 'out-of-range';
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
      bluetooth: 'ready',
      rangeFinder: 'in-range',
      isDemoMapPending: true,
    }),
    { name: 'simulator' }
  )
);
