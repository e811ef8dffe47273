import { formatDistance } from '@northing/geo';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { SwipeToDelete } from '@/core/components/swipe-to-delete';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { formatDuration } from '../../domain/format-duration';
import type { TrackSummary } from '../../domain/track';
import { formatTrackDate } from '../format-track-date';
import { openTrackScreen } from '../open-track-screen';
import { useTrackActions } from '../use-track-actions';

interface TrackRowProps {
  readonly track: TrackSummary;
}

/** Describes a finished track, and opens its screen. */
export function TrackRow({ track }: TrackRowProps): ReactNode {
  const units = useSetting('units');
  const { deleteTrackWithUndo } = useTrackActions();
  // An imported track may have no times.
  const textKey =
    track.durationSec > 0 ? 'tracks.row.timed' : 'tracks.row.untimed';

  return (
    <SwipeToDelete item={track} onDelete={() => deleteTrackWithUndo(track)}>
      <ListRow
        leading={<IconBadge icon={Footprints} color="track" />}
        title={track.name}
        subtitle={t(textKey, {
          distance: formatDistance(track.distanceM, units),
          duration: formatDuration(track.durationSec),
          date: formatTrackDate(track),
        })}
        onPress={() => openTrackScreen(track.id)}
      />
    </SwipeToDelete>
  );
}
