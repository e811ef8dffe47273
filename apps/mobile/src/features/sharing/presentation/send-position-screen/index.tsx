import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Screen, ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { LocationAccessNotice } from '@/features/location/presentation/location-access-notice';
import { useLocationState } from '@/features/location/presentation/location-context';

import { PositionChannels } from './_position-channels';

export function SendPositionScreen(): ReactNode {
  const fix = useLocationState((state) => state.fix);
  const access = useLocationState((state) => state.access);

  if (fix !== null) {
    return (
      <Screen title={t('sendPosition.title')}>
        <PositionChannels fix={fix} />
      </Screen>
    );
  }
  return (
    <ScrollScreen title={t('sendPosition.title')}>
      {access === null || access === 'granted' ? (
        <EmptyState
          icon={LocateOff}
          title={t('sendPosition.noFix.title')}
          message={t('sendPosition.noFix.message')}
        />
      ) : (
        <Card>
          <LocationAccessNotice access={access} />
        </Card>
      )}
    </ScrollScreen>
  );
}
