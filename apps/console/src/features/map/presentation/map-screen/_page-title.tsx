import type { ReactNode } from 'react';

import { t } from '../../../../core/i18n/translate';
import { useAccount } from '../../../account/presentation/account-context';
import { useEmergencies } from '../../../group/presentation/group-context';

/** Must not depend on the map, which does not load in a hidden tab. */
export function PageTitle(): ReactNode {
  const { group } = useAccount();
  const emergency = useEmergencies().at(-1);
  const subject = emergency
    ? t('alert.title', { name: emergency.name })
    : group.name;
  return <title>{`${subject} · ${t('common.appName')}`}</title>;
}
