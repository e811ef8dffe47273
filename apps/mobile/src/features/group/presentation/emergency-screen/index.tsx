import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { selectOwnObject } from '../../domain/emergency-state';
import { useEmergencyState } from '../group-context';
import { GroupRequiredState } from '../group-required-state';
import { EmergencyCard } from './_emergency-card';
import { EndCard } from './_end-card';
import { RaiseCard } from './_raise-card';

export function EmergencyScreen(): ReactNode {
  const account = useAccount();
  const state = useEmergencyState();
  if (!account?.group) {
    return (
      <GroupRequiredState title={t('emergency.title')}>
        <EndCard />
      </GroupRequiredState>
    );
  }

  const ownObject = selectOwnObject(state);
  return (
    <ScrollScreen title={t('emergency.title')}>
      <EndCard />
      {state.emergencies
        .filter((emergency) => emergency !== ownObject)
        .map((emergency) => (
          <EmergencyCard key={emergency.id} emergency={emergency} />
        ))}
      {ownObject ? (
        <EmergencyCard emergency={ownObject} />
      ) : (
        <RaiseCard account={account} groupName={account.group.name} />
      )}
    </ScrollScreen>
  );
}
