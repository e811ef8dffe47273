import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { MAX_NAME_LENGTH } from '@northing/protocol';
import type { ReactNode } from 'react';

import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';
import { CoordinateField } from '@/features/settings/presentation/coordinate-field';

import { type DraftWaypoint, renameWaypoint } from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';
import { useCoordinateInput } from './_use-coordinate-input';

interface WaypointFormProps {
  readonly waypoint: DraftWaypoint;
  readonly onCoordinateEntered: () => void;
}

export function WaypointForm({
  waypoint,
  onCoordinateEntered,
}: WaypointFormProps): ReactNode {
  const { updateDraft } = useRoutesFeature().planner;
  const { fieldProps, commitText, commitAndClose } =
    useCoordinateInput(onCoordinateEntered);
  const { key } = waypoint;

  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label={t('routes.planner.waypointName')}
        value={waypoint.name}
        placeholder={t('routes.planner.waypointNamePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(name) =>
          updateDraft((draft) => renameWaypoint(draft, { key, name }))
        }
        onSubmitEditing={commitAndClose}
      />
      <CoordinateField
        {...fieldProps}
        position={waypoint}
        onBlur={commitText}
      />
    </>
  );
}
