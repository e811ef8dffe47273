import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { useAccount } from '@/features/account/presentation/account-context';

import {
  selectOtherEmergencies,
  selectOwnObject,
} from '../../domain/emergency-state';
import { useEmergencyState } from '../group-context';
import { GroupRequiredState } from '../group-required-state';
import { AccessCard } from './_access-card';
import { CancellationNotice } from './_cancellation-notice';
import { EmergencyCard } from './_emergency-card';
import { InterruptionCard } from './_interruption-card';
import { RaiseCard } from './_raise-card';

/** The `raise` parameter puts the SOS button above other people's alerts. */
export function EmergencyScreen(): ReactNode {
  const isRaising = useLocalSearchParams().raise !== undefined;
  const account = useAccount();
  const state = useEmergencyState();
  if (!account?.group) {
    return (
      <GroupRequiredState title={t('emergency.title')}>
        <InterruptionCard />
      </GroupRequiredState>
    );
  }

  const ownObject = selectOwnObject(state);
  const ownCard = ownObject ? (
    <EmergencyCard emergency={ownObject} />
  ) : (
    <RaiseCard account={account} groupName={account.group.name} />
  );
  return (
    <ScrollScreen title={t('emergency.title')}>
      <InterruptionCard />
      <CancellationNotice />
      {isRaising && ownCard}
      {selectOtherEmergencies(state).map((emergency) => (
        <EmergencyCard key={emergency.id} emergency={emergency} />
      ))}
      {!isRaising && ownCard}
      <AccessCard />
    </ScrollScreen>
  );
}
