import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { spacing } from '@northing/design';
import { MAX_NAME_LENGTH, MIN_WAYPOINT_COUNT } from '@northing/protocol';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';

import { reverseWaypoints, type RouteDraft } from '../../domain/route-draft';
import { useRoutesFeature, useRoutesState } from '../routes-context';
import { useDeleteRoute } from '../use-delete-route';

/** The route's name, and the actions on the route as a whole. */
export function RouteDetails({
  draft,
}: {
  readonly draft: RouteDraft;
}): ReactNode {
  const { updateDraft, showOverview } = useRoutesFeature().planner;
  const deleteRoute = useDeleteRoute();
  const storedRoute = useRoutesState(({ routesById }) =>
    routesById.get(draft.original.id)
  );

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
        icon={ArrowUpDown}
        label={t('routes.planner.reverse')}
        isDisabled={draft.waypoints.length < MIN_WAYPOINT_COUNT}
        onPress={() => {
          updateDraft(reverseWaypoints);
          showOverview();
        }}
      />
      <View style={styles.actions}>
        {storedRoute && (
          <IconButton
            variant="square"
            icon={Trash}
            color="danger"
            label={t('routes.planner.deleteRoute')}
            onPress={() => deleteRoute(storedRoute)}
          />
        )}
        <Button
          label={t('routes.planner.done')}
          style={styles.done}
          onPress={showOverview}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  done: { flex: 1 },
});
