import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { MAX_NAME_LENGTH, MIN_WAYPOINT_COUNT } from '@northing/protocol';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { TextField } from '@/core/components/text-field';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { PublishButton } from '@/features/account/presentation/publish-button';

import { reverseWaypoints, type RouteDraft } from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';

/** The route's name, and the actions on the route as a whole. */
export function RouteDetails({
  draft,
}: {
  readonly draft: RouteDraft;
}): ReactNode {
  const { toasts } = useCore();
  const { updateDraft, showOverview, showNewWaypoint, saveDraft, setDraft } =
    useRoutesFeature().planner;

  async function saveAndClose(): Promise<boolean> {
    const result = await saveDraft(draft);
    result.match(() => setDraft(null), toasts.showError);
    return result.isOk();
  }

  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label={t('routes.planner.routeName')}
        value={draft.name}
        placeholder={draft.original.name}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(name) => updateDraft((latest) => ({ ...latest, name }))}
        onSubmitEditing={showOverview}
      />
      <Button
        variant="secondary"
        icon={MapPinPlus}
        label={t('routes.planner.typeWaypoints')}
        onPress={showNewWaypoint}
      />
      <Button
        variant="secondary"
        icon={ArrowUpDown}
        label={t('routes.planner.reverse')}
        isDisabled={draft.waypoints.length < MIN_WAYPOINT_COUNT}
        onPress={() => {
          updateDraft(reverseWaypoints);
          showOverview();
        }}
      />
      {draft.waypoints.length >= MIN_WAYPOINT_COUNT && (
        <PublishButton id={draft.original.id} saveChanges={saveAndClose} />
      )}
    </>
  );
}
