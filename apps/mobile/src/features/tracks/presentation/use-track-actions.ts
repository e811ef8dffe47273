import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useUpdateSettings } from '@/features/settings/presentation/settings-context';

import type { TrackSummary } from '../domain/track';
import { useTracksFeature } from './tracks-context';

/** Each action reports its own failure. */
interface TrackActions {
  /** Returns to the map, which draws and fits `track`. */
  readonly showTrackOnMap: (track: TrackSummary) => void;
  readonly isLoadingTrack: boolean;
  /** Resolves to `true` if `track` was deleted. */
  readonly deleteTrackWithUndo: (track: TrackSummary) => Promise<boolean>;
}

export function useTrackActions(): TrackActions {
  const { toasts } = useCore();
  const { showTrack, deleteTrack, restoreTrack } = useTracksFeature();
  const updateSettings = useUpdateSettings();
  const showMutation = useResultMutation({
    run: (track: TrackSummary) => showTrack(track.id),
    onSuccess: (bounds) => {
      updateSettings({ showTracks: true });
      showOnMap({ bounds });
    },
  });

  return {
    showTrackOnMap: showMutation.submit,
    isLoadingTrack: showMutation.isPending,
    deleteTrackWithUndo: async (track) => {
      const result = await deleteTrack(track);
      result.match(
        () =>
          toasts.showMessage(t('tracks.deleted', { name: track.name }), {
            label: t('common.undo'),
            onPress: () => toasts.reportFailure(restoreTrack(track)),
          }),
        toasts.showError
      );
      return result.isOk();
    },
  };
}
