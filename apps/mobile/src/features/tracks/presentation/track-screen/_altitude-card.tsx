import { formatShortLength } from '@northing/geo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { buildAltitudeProfile } from '../../domain/altitude-profile';
import { useTracksFeature } from '../tracks-context';
import { AltitudeChart } from './_altitude-chart';
import { FigureGrid } from './_figure-grid';

const FIGURE_NAMES = [
  'ascentM',
  'descentM',
  'maxAltitudeM',
  'minAltitudeM',
] as const;

export function AltitudeCard({
  trackId,
}: {
  readonly trackId: string;
}): ReactNode {
  const { loadPoints } = useTracksFeature();
  const units = useSetting('units');
  const {
    data: profile,
    error,
    isPending,
    refetch,
  } = useResultQuery({
    queryKey: ['altitude-profile', trackId],
    load: async () => (await loadPoints(trackId)).map(buildAltitudeProfile),
  });

  if (profile) {
    return (
      <Card isPadded>
        <AltitudeChart profile={profile} />
        <FigureGrid
          figures={FIGURE_NAMES.map((name) => ({
            label: t(`tracks.altitude.${name}`),
            value: formatShortLength(profile[name], units),
          }))}
        />
      </Card>
    );
  }
  return (
    <Card>
      {isPending && <LoadingIndicator />}
      {profile === null && (
        <Notice
          icon={Mountain}
          color="secondaryText"
          message={t('tracks.altitude.none')}
        />
      )}
      {error && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message={t(error.textKey)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
    </Card>
  );
}
