import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';

import type {
  NotificationsFeature,
  NotificationsState,
} from '../create-notifications-feature';

export const NotificationsContext = createContext<NotificationsFeature | null>(
  null
);

export function useNotificationsFeature(): NotificationsFeature {
  return useRequiredContext(NotificationsContext);
}

export function useNotificationsState<T>(
  selector: (state: NotificationsState) => T
): T {
  return useStore(useNotificationsFeature().store, selector);
}
