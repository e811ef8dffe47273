import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { hasUnconfirmedEnd } from '../domain/emergency-state';
import { useEmergencyState } from './group-context';

/** Returns `null` unless the user's emergency has an unconfirmed end. */
export function useEmergencyEndReason(): string | null {
  const state = useEmergencyState();
  const account = useAccount();
  const name = useObjectsState(
    ({ editorNamesById }) =>
      state.ownEmergency && editorNamesById.get(state.ownEmergency.id)
  );

  if (!hasUnconfirmedEnd(state)) return null;
  if (account === null) return t('emergency.end.signedOut');
  if (account.group === null) return t('emergency.end.noGroup');
  return name
    ? t('emergency.end.cancelledBy', { name })
    : t('emergency.end.cancelled');
}
