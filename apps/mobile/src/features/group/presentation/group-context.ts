import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/core/use-required-context';
import { useAccount } from '@/features/account/presentation/account-context';

import type { GroupFeature } from '../create-group-feature';
import type { EmergencyState } from '../domain/emergency-state';
import { type GroupState, hasSharingConsent } from '../domain/group-state';

export const GroupContext = createContext<GroupFeature | null>(null);

export function useGroupFeature(): GroupFeature {
  return useRequiredContext(GroupContext);
}

export function useGroupState<T>(selector: (state: GroupState) => T): T {
  return useStore(useGroupFeature().store, selector);
}

/** Returns `name`, with a tag if the group has another entity of that name. */
export function useEntityLabel(entityId: string, name: string): string {
  return useGroupState((state) => state.labelsByEntityId.get(entityId) ?? name);
}

export function useEmergencyState(): EmergencyState {
  return useStore(useGroupFeature().emergencyStore);
}

export function useIsLive(): boolean {
  return useGroupState(({ connection }) => connection.status === 'live');
}

export function useIsSharing(): boolean {
  const account = useAccount();
  return useGroupState((state) => hasSharingConsent(state, account));
}
