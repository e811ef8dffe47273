import { spacing } from '@northing/design';
import { calculateBounds, formatDistance } from '@northing/geo';
import type { MapObject, Route } from '@northing/protocol';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { SwipeToDelete } from '@/core/components/swipe-to-delete';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { formatRouteSummary } from '@/features/routes/presentation/route-text';
import { useDeleteRoute } from '@/features/routes/presentation/use-delete-route';
import { useOpenRoute } from '@/features/routes/presentation/use-open-route';
import { useSetting } from '@/features/settings/presentation/settings-context';
import type { TrackSummary } from '@/features/tracks/domain/track';
import { useTrackActions } from '@/features/tracks/presentation/use-track-actions';

import type { ListEntry } from '../../domain/list-entries';
import { ObjectBadge } from '../object-badge';
import { useObjectsFeature } from '../objects-context';
import { useObjectDeletion } from '../use-object-deletion';
import { useObjectSummary } from '../use-object-summary';

export function EntryRow({ entry }: { readonly entry: ListEntry }): ReactNode {
  if (entry.type === 'route') return <RouteRow route={entry.item} />;
  if (entry.type === 'track') return <TrackRow track={entry.item} />;
  return <ObjectRow object={entry.item} />;
}

function ObjectRow({ object }: { readonly object: MapObject }): ReactNode {
  const { openObject } = useObjectsFeature().editor;
  const { requestDeletion, dialog } = useObjectDeletion(object);
  const summary = useObjectSummary(object);

  function editObject(): void {
    openObject(object);
    router.dismissTo('/');
  }

  function showObject(): void {
    const bounds = calculateBounds(object.coords);
    if (bounds === null) editObject();
    else showOnMap({ bounds, selection: { type: 'object', id: object.id } });
  }

  return (
    <>
      <SwipeToDelete item={object} onDelete={requestDeletion}>
        <View style={styles.row}>
          <View style={styles.summary}>
            <ListRow
              leading={<ObjectBadge object={object} />}
              title={object.name}
              subtitle={summary}
              trailing={null}
              onPress={showObject}
            />
          </View>
          <IconButton
            variant="plain"
            icon={Pencil}
            color="secondaryText"
            label={t('objects.action.editNamed', { name: object.name })}
            onPress={editObject}
          />
        </View>
      </SwipeToDelete>
      {dialog}
    </>
  );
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
  const date = format(track.startedAt, 'd MMM yyyy');
  const { showTrackOnMap, deleteTrackWithUndo } = useTrackActions();

  return (
    <SwipeToDelete item={track} onDelete={() => deleteTrackWithUndo(track)}>
      <ListRow
        leading={<IconBadge icon={Footprints} color="track" />}
        title={track.name}
        subtitle={t('objects.list.track', { distance, date })}
        onPress={() => showTrackOnMap(track)}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  // The button's own margin replaces the padding of the row.
  summary: { flex: 1, marginRight: -spacing.lg },
});
