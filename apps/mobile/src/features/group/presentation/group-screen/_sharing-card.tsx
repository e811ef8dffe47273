import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { SwitchRow } from '@/core/components/switch-row';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useIsSharing } from '../group-context';
import { AlertNotices } from './_alert-notices';
import { useSetSharing } from './_use-set-sharing';

export function SharingCard(): ReactNode {
  const setSharing = useSetSharing();
  const isSharing = useIsSharing();
  const seconds = useSetting('sendIntervalSec');
  const access = useLocationState((state) => state.access);

  return (
    <Card>
      <SwitchRow
        title={t('group.sharePosition')}
        subtitle={t(isSharing ? 'group.sharingOn' : 'group.sharingOff', {
          seconds,
        })}
        isOn={isSharing}
        onChange={setSharing}
      />
      {isSharing && access !== null && access !== 'granted' && (
        <>
          <Divider />
          <LocationAccessNotice access={access} />
        </>
      )}
      <AlertNotices />
    </Card>
  );
}
