import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import type { LocationAccess } from '../domain/location-provider';
import { useLocationFeature } from './location-context';
import { openLocationSettings } from './open-location-settings';

interface LocationAccessNoticeProps {
  readonly access: Exclude<LocationAccess, 'granted'>;
}

/** Explains why there is no precise position, and offers the remedy. */
export function LocationAccessNotice({
  access,
}: LocationAccessNoticeProps): ReactNode {
  const { toasts } = useCore();
  const { requestAccess } = useLocationFeature();
  const canRequest = access === 'undetermined';

  return (
    <Notice
      icon={LocateOff}
      color="warning"
      message={t(`location.${access}.message`)}
      action={{
        label: t(canRequest ? 'permission.continue' : 'common.openSettings'),
        onPress: () =>
          toasts.reportFailure(
            canRequest ? requestAccess() : openLocationSettings(access)
          ),
      }}
    />
  );
}
