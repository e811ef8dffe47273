import { spacing } from '@northing/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import type { LabeledAction } from '@/core/toasts/toasts';

import { removeWaypoint } from '../../domain/route-draft';
import {
  usePlannerState,
  useRoutesFeature,
  useRoutesState,
} from '../routes-context';
import { useDeleteRoute } from '../use-delete-route';
import { useCoordinateInput } from './_use-coordinate-input';

/** The footer of a page that returns to the overview. */
export function PageActions({
  onCoordinateEntered,
}: {
  readonly onCoordinateEntered: () => void;
}): ReactNode {
  const { commitAndClose } = useCoordinateInput(onCoordinateEntered);
  const deleteAction = useDeleteAction();

  return (
    <View style={styles.row}>
      {deleteAction && (
        <IconButton
          variant="square"
          icon={Trash}
          color="danger"
          {...deleteAction}
        />
      )}
      <Button
        label={t('routes.planner.done')}
        style={styles.doneButton}
        onPress={commitAndClose}
      />
    </View>
  );
}

/** Deletes what the page shows: a waypoint, or a stored route. */
function useDeleteAction(): LabeledAction | null {
  const { updateDraft, showOverview } = useRoutesFeature().planner;
  const page = usePlannerState((state) => state.page);
  const routeId = usePlannerState(({ draft }) => draft?.original.id);
  const storedRoute = useRoutesState(({ routesById }) =>
    routeId ? routesById.get(routeId) : undefined
  );
  const deleteRoute = useDeleteRoute();

  if (page.name === 'waypoint') {
    return {
      label: t('routes.planner.removeWaypoint'),
      onPress: () => {
        showOverview();
        updateDraft((draft) => removeWaypoint(draft, page.key));
      },
    };
  }
  if (page.name === 'details' && storedRoute) {
    return {
      label: t('routes.planner.deleteRoute'),
      onPress: () => deleteRoute(storedRoute),
    };
  }
  return null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  doneButton: { flex: 1 },
});
