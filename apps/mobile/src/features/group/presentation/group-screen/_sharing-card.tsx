import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { SwitchRow } from '@/core/components/switch-row';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useGroupFeature, useIsSharing } from '../group-context';

export function SharingCard(): ReactNode {
  const { toasts } = useCore();
  const { setSharing } = useGroupFeature();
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
        onChange={(isOn) => toasts.reportFailure(setSharing(isOn))}
      />
      {isSharing && access !== null && access !== 'granted' && (
        <>
          <Divider />
          <LocationAccessNotice access={access} />
        </>
      )}
    </Card>
  );
}
