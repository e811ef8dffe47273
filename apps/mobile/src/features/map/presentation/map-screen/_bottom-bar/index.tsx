import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';

import { Divider } from '@/core/components/divider';
import { Notice } from '@/core/components/notice';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

import { CoordinateRow } from './_coordinate-row';
import { SelectionRow } from './_selection-row';
import { TrackRows } from './_track-rows';

export function BottomBar(): ReactNode {
  return (
    <Panel>
      <SelectionRow />
      <TrackRows />
      <LocationStatusRow />
      <CoordinateRow />
    </Panel>
  );
}

function LocationStatusRow(): ReactNode {
  const access = useLocationState((state) => state.access);
  const hasFix = useLocationState((state) => state.fix !== null);
  if (access === null || (access === 'granted' && hasFix)) return null;

  return (
    <>
      {access === 'granted' ? (
        <Notice icon={Satellite} color="warning" message={t('map.noFix')} />
      ) : (
        <LocationAccessNotice access={access} />
      )}
      <Divider />
    </>
  );
}
