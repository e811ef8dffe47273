import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { formatCoordinate } from '@northing/geo';
import { MAX_NAME_LENGTH } from '@northing/protocol';
import type { ReactNode } from 'react';

import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import {
  type DraftWaypoint,
  removeWaypoint,
  renameWaypoint,
} from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';
import { PageActions } from './_page-actions';

export function WaypointForm({
  waypoint,
}: {
  readonly waypoint: DraftWaypoint;
}): ReactNode {
  const { updateDraft, showOverview } = useRoutesFeature().planner;
  const coordFormat = useSetting('coordFormat');
  const { key } = waypoint;

  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label={t('routes.planner.waypointName')}
        hint={formatCoordinate(waypoint, coordFormat)}
        value={waypoint.name}
        placeholder={t('routes.planner.waypointNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) =>
          updateDraft((draft) => renameWaypoint(draft, { key, name }))
        }
        onSubmitEditing={showOverview}
      />
      <PageActions
        deleteAction={{
          label: t('routes.planner.removeWaypoint'),
          onPress: () => {
            showOverview();
            updateDraft((draft) => removeWaypoint(draft, key));
          },
        }}
      />
    </>
  );
}
