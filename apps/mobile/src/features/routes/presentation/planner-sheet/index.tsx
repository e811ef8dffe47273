import { MAX_OVERLAY_FONT_SCALE } from '@northing/design';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { MaxFontScaleContext } from '@/core/theme/font-scale';

import {
  getDraftName,
  isDraftModified,
  type RouteDraft,
} from '../../domain/route-draft';
import { usePlannerState, useRoutesFeature } from '../routes-context';
import { NewWaypointForm } from './_new-waypoint-form';
import { PageActions } from './_page-actions';
import { PlannerActions } from './_planner-actions';
import { RouteDetails } from './_route-details';
import { RouteOverview } from './_route-overview';
import { WaypointForm } from './_waypoint-form';

interface PlannerSheetProps {
  /** A typed coordinate was applied to the draft. */
  readonly onCoordinateEntered: () => void;
}

export function PlannerSheet({
  onCoordinateEntered,
}: PlannerSheetProps): ReactNode {
  const { requestClose, showOverview } = useRoutesFeature().planner;
  const draft = usePlannerState((state) => state.draft);
  const page = usePlannerState((state) => state.page);
  if (draft === null) return null;

  const waypoint = draft.waypoints.find(
    ({ key }) => page.name === 'waypoint' && key === page.key
  );
  const index = waypoint
    ? draft.waypoints.indexOf(waypoint)
    : draft.waypoints.length;

  return (
    <>
      <Sheet
        title={t(`routes.planner.title.${page.name}`, { number: index + 1 })}
        isSwipeToCloseEnabled={
          page.name === 'overview' && !isDraftModified(draft)
        }
        hasNestedScroll
        footer={
          page.name === 'overview' ? (
            <PlannerActions draft={draft} />
          ) : (
            <PageActions onCoordinateEntered={onCoordinateEntered} />
          )
        }
        onClose={page.name === 'overview' ? requestClose : showOverview}
      >
        <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
          <RouteOverview
            key={draft.original.id}
            draft={draft}
            isVisible={page.name === 'overview'}
          />
        </MaxFontScaleContext>
        {page.name === 'details' && <RouteDetails draft={draft} />}
        {waypoint && (
          <WaypointForm
            key={waypoint.key}
            waypoint={waypoint}
            onCoordinateEntered={onCoordinateEntered}
          />
        )}
        {page.name === 'newWaypoint' && (
          <NewWaypointForm onCoordinateEntered={onCoordinateEntered} />
        )}
      </Sheet>
      <DiscardDialog draft={draft} />
    </>
  );
}

function DiscardDialog({ draft }: { readonly draft: RouteDraft }): ReactNode {
  const { setDraft } = useRoutesFeature().planner;
  const discardRequest = usePlannerState((state) => state.discardRequest);
  if (discardRequest === null) return null;

  return (
    <ConfirmDialog
      isDestructive
      title={t('routes.discard.title')}
      message={t('routes.discard.message', { name: getDraftName(draft) })}
      confirmLabel={t('routes.discard.confirm')}
      cancelLabel={t('routes.discard.decline')}
      onConfirm={() => setDraft(discardRequest.nextDraft)}
      onClose={() => setDraft(draft)}
    />
  );
}
