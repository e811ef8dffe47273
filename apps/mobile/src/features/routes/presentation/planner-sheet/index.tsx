import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';

import {
  getDraftName,
  isDraftModified,
  type RouteDraft,
} from '../../domain/route-draft';
import { usePlannerState, useRoutesFeature } from '../routes-context';
import { RouteDetails } from './_route-details';
import { RouteOverview } from './_route-overview';
import { WaypointForm } from './_waypoint-form';

export function PlannerSheet(): ReactNode {
  const { requestClose, showOverview } = useRoutesFeature().planner;
  const draft = usePlannerState((state) => state.draft);
  const page = usePlannerState((state) => state.page);
  if (draft === null) return null;

  const waypoint = draft.waypoints.find(
    ({ key }) => page.name === 'waypoint' && key === page.key
  );
  const number = waypoint ? draft.waypoints.indexOf(waypoint) + 1 : '';

  return (
    <>
      <Sheet
        title={t(`routes.planner.title.${page.name}`, { number })}
        isSwipeToCloseEnabled={
          page.name === 'overview' && !isDraftModified(draft)
        }
        hasNestedScroll
        onClose={page.name === 'overview' ? requestClose : showOverview}
      >
        <RouteOverview
          key={draft.original.id}
          draft={draft}
          isVisible={page.name === 'overview'}
        />
        {page.name === 'details' && <RouteDetails draft={draft} />}
        {waypoint && <WaypointForm key={waypoint.key} waypoint={waypoint} />}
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
