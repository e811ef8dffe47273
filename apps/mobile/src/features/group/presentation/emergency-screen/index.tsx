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
  const { emergencies, ownEmergency } = useEmergencyState();
  if (!account?.group)
    return <GroupRequiredState title={t('emergency.title')} />;

  const ownObject = emergencies.find(({ id }) => id === ownEmergency?.id);
  return (
    <ScrollScreen title={t('emergency.title')}>
      {emergencies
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
