import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Divider } from '@/core/components/divider';
import { Notice } from '@/core/components/notice';
import { Panel } from '@/core/components/panel';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

import { CoordinateRow } from './_coordinate-row';
import { SelectionRow } from './_selection-row';
import { TrackRows } from './_track-rows';

/** Beyond this part of the window, the rows above the coordinate scroll. */
const MAX_ROWS_HEIGHT_FRACTION = 0.35;

export function BottomBar(): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_ROWS_HEIGHT_FRACTION;
  return (
    <Panel>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        // Yoga, unlike a browser, would grow the scroll view to `maxHeight`.
        style={{ flexGrow: 0, maxHeight }}
      >
        <SelectionRow />
        <TrackRows />
        <LocationStatusRow />
      </ScrollView>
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
