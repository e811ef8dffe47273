import { openSettings, sendIntent } from 'expo-linking';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Notice } from '@/core/components/notice';
import { useCore } from '@/core/core-context';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';

import type { LocationAccess } from '../domain/location-provider';
import { useLocationFeature } from './location-context';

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
        label: t(
          canRequest ? 'location.undetermined.action' : 'common.openSettings'
        ),
        onPress: () =>
          toasts.reportFailure(
            canRequest ? requestAccess() : openLocationSettings(access)
          ),
      }}
    />
  );
}

function openLocationSettings(access: LocationAccess): AppResult {
  return catchAsError('error.unexpected', async () => {
    if (access === 'services-off' && Platform.OS === 'android') {
      await sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await openSettings();
    }
  });
}
