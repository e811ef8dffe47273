import { formatDistance } from '@northing/geo';
import type { Route } from '@northing/protocol';
import Footprints from 'lucide-react-native/icons/footprints';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { SwipeToDelete } from '@/core/components/swipe-to-delete';
import { preventUnitWrapping } from '@/core/i18n/prevent-unit-wrapping';
import { t } from '@/core/i18n/translate';
import { formatRouteSummary } from '@/features/routes/presentation/route-text';
import { useDeleteRoute } from '@/features/routes/presentation/use-delete-route';
import { useOpenRoute } from '@/features/routes/presentation/use-open-route';
import { useSetting } from '@/features/settings/presentation/settings-context';
import type { TrackSummary } from '@/features/tracks/domain/track';
import { formatTrackDate } from '@/features/tracks/presentation/format-track-date';
import { useTrackActions } from '@/features/tracks/presentation/use-track-actions';

import type { ListEntry } from '../../domain/list-entries';
import { ObjectRow } from './_object-row';

export function EntryRow({ entry }: { readonly entry: ListEntry }): ReactNode {
  if (entry.type === 'route') return <RouteRow route={entry.item} />;
  if (entry.type === 'track') return <TrackRow track={entry.item} />;
  return <ObjectRow object={entry.item} />;
}

function RouteRow({ route }: { readonly route: Route }): ReactNode {
  const summary = formatRouteSummary(route.waypoints, useSetting('units'));
  const openRoute = useOpenRoute();
  const deleteRoute = useDeleteRoute();

  return (
    <SwipeToDelete item={route} onDelete={() => deleteRoute(route)}>
      <ListRow
        leading={<IconBadge icon={RouteIcon} color="route" />}
        title={route.name}
        subtitle={t('objects.list.route', { summary })}
        onPress={() => openRoute(route)}
      />
    </SwipeToDelete>
  );
}

function TrackRow({ track }: { readonly track: TrackSummary }): ReactNode {
  const distance = formatDistance(track.distanceM, useSetting('units'));
  const date = formatTrackDate(track);
  const { showTrackOnMap, deleteTrackWithUndo } = useTrackActions();

  return (
    <SwipeToDelete item={track} onDelete={() => deleteTrackWithUndo(track)}>
      <ListRow
        leading={<IconBadge icon={Footprints} color="track" />}
        title={track.name}
        subtitle={preventUnitWrapping(
          t('objects.list.track', { distance, date })
        )}
        onPress={() => showTrackOnMap(track)}
      />
    </SwipeToDelete>
  );
}
