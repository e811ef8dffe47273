import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import { useEmergencyState } from '../group-context';
import { GroupRequiredState } from '../group-required-state';
import { EmergencyCard } from './_emergency-card';
import { RaiseCard } from './_raise-card';

export function EmergencyScreen(): ReactNode {
  const account = useAccount();
  const { emergencies, ownEmergencyId } = useEmergencyState();
  if (!account?.group)
    return <GroupRequiredState title={t('emergency.title')} />;

  const ownEmergency = emergencies.find(({ id }) => id === ownEmergencyId);
  return (
    <ScrollScreen title={t('emergency.title')}>
      {emergencies
        .filter((emergency) => emergency !== ownEmergency)
        .map((emergency) => (
          <EmergencyCard key={emergency.id} emergency={emergency} />
        ))}
      {ownEmergency ? (
        <EmergencyCard emergency={ownEmergency} />
      ) : (
        <RaiseCard account={account} groupName={account.group.name} />
      )}
    </ScrollScreen>
  );
}
