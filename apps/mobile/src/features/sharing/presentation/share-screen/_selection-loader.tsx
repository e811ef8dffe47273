import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { t } from '@/core/i18n/translate';
import { useResultQuery } from '@/core/server-calls/use-result-query';
import { useObjectsState } from '@/features/objects/presentation/objects-context';
import { useRoutesState } from '@/features/routes/presentation/routes-context';
import {
  useTracksFeature,
  useTracksState,
} from '@/features/tracks/presentation/tracks-context';

import { countItems } from '../../domain/import-plan';
import { loadTracks } from '../../domain/load-tracks';
import { ScrollBody } from '../action-layout';
import { ContentChannels } from './_content-channels';

/** Loads the items of `ids`, and offers the ways to send them. */
export function SelectionLoader({
  ids,
}: {
  readonly ids: ReadonlySet<string>;
}): ReactNode {
  const tracksFeature = useTracksFeature();
  const objects = useSelectedItems(
    useObjectsState((state) => state.objectsById),
    ids
  );
  const routes = useSelectedItems(
    useRoutesState((state) => state.routesById),
    ids
  );
  const summaries = useSelectedItems(
    useTracksState((state) => state.tracksById),
    ids
  );
  const { data: tracks, error } = useResultQuery({
    queryKey: ['shared-tracks', summaries],
    load: () => loadTracks(summaries, tracksFeature),
  });
  const content = useMemo(
    () => tracks && { objects, routes, tracks },
    [objects, routes, tracks]
  );

  if (content && countItems(content) > 0)
    return <ContentChannels content={content} />;
  if (!content && !error) return <LoadingIndicator />;
  return (
    <ScrollBody>
      <EmptyState
        icon={CircleAlert}
        title={t('share.gone.title')}
        message={t(error?.textKey ?? 'share.gone.message')}
        action={{
          label: t('share.gone.action'),
          onPress: () => router.replace('/share'),
        }}
      />
    </ScrollBody>
  );
}

function useSelectedItems<T>(
  itemsById: ReadonlyMap<string, T>,
  ids: ReadonlySet<string>
): T[] {
  return useMemo(
    () =>
      [...ids]
        .map((id) => itemsById.get(id))
        .filter((item) => item !== undefined),
    [itemsById, ids]
  );
}
