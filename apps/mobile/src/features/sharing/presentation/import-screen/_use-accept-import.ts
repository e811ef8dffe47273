import { formatInteger } from '@northing/geo';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';
import { useRoutesFeature } from '@/features/routes/presentation/routes-context';
import { useTracksFeature } from '@/features/tracks/presentation/tracks-context';

import { calculateContentBounds, countItems } from '../../domain/import-plan';
import type { ImportPreview } from '../../domain/import-preview';
import { useSharingFeature } from '../sharing-context';
import { summarizeContent } from '../summarize-content';

/** Returns the action that writes a preview and shows the result on the map. */
export function useAcceptImport(): (preview: ImportPreview) => void {
  const { toasts } = useCore();
  const { openRoute } = useRoutesFeature().planner;
  const { showTrack } = useTracksFeature();
  const { importer } = useSharingFeature();
  const { submit } = useResultMutation({
    run: importer.acceptImport,
    onSuccess: ({
      accepted,
      omitted,
      writtenRoutes: [route],
      writtenTracks: [track],
    }) => {
      const omittedCount = countItems(omitted);
      toasts.showMessage(
        t(omittedCount > 0 ? 'import.addedWithOmissions' : 'import.added', {
          summary: summarizeContent(accepted),
          count: formatInteger(omittedCount),
        })
      );

      // The map draws one route and one finished track at a time.
      if (route !== undefined) openRoute(route);
      if (track !== undefined) toasts.reportFailure(showTrack(track.id));
      const bounds = calculateContentBounds(accepted);
      const hasOpenPreview =
        importer.store.getState().step.status === 'preview';
      if (bounds !== null && !hasOpenPreview) showOnMap({ bounds });
    },
  });
  return submit;
}
