import { formatDistance, formatInteger, formatSpeed } from '@northing/geo';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { formatDuration } from '../../domain/format-duration';
import type { TrackSummary } from '../../domain/track';
import { FigureGrid } from './_figure-grid';

export function FiguresCard({
  track,
}: {
  readonly track: TrackSummary;
}): ReactNode {
  const units = useSetting('units');
  const { startedAt, distanceM, durationSec, pointCount } = track;
  const isTimed = durationSec > 0;
  const unknown = t('tracks.details.unknown');

  return (
    <Card isPadded>
      <Text variant="secondary" color="secondaryText">
        {format(startedAt, 'EEEE d MMMM yyyy, HH:mm')}
      </Text>
      <FigureGrid
        figures={[
          {
            label: t('tracks.details.distance'),
            value: formatDistance(distanceM, units),
          },
          {
            label: t('tracks.details.duration'),
            value: isTimed ? formatDuration(durationSec) : unknown,
          },
          {
            label: t('tracks.details.speed'),
            value: isTimed
              ? formatSpeed(distanceM / durationSec, units)
              : unknown,
          },
          {
            label: t('tracks.details.points'),
            value: formatInteger(pointCount),
          },
        ]}
      />
    </Card>
  );
}
