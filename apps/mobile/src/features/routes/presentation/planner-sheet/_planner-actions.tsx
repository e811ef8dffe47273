import { spacing } from '@northing/design';
import { MIN_WAYPOINT_COUNT } from '@northing/protocol';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import { isDraftModified, type RouteDraft } from '../../domain/route-draft';
import { useRoutesFeature } from '../routes-context';

export function PlannerActions({
  draft,
}: {
  readonly draft: RouteDraft;
}): ReactNode {
  const { toasts } = useCore();
  const { planner, guidanceController } = useRoutesFeature();
  const isIncomplete = draft.waypoints.length < MIN_WAYPOINT_COUNT;

  const saveMutation = useResultMutation({
    run: planner.saveDraft,
    onSuccess: ({ name }) => {
      planner.setDraft(null);
      toasts.showMessage(t('routes.saved', { name }));
    },
  });
  const navigateMutation = useResultMutation({
    run: planner.saveDraft,
    onSuccess: async (route) => {
      if (await guidanceController.followRoute(route)) planner.setDraft(null);
    },
  });

  return (
    <View style={styles.actions}>
      <IconButton
        variant="square"
        icon={Ellipsis}
        label={t('routes.planner.title.details')}
        onPress={planner.showDetails}
      />
      <Button
        variant="secondary"
        label={t('common.save')}
        isDisabled={isIncomplete || !isDraftModified(draft)}
        style={styles.button}
        onPress={() => saveMutation.submit(draft)}
      />
      <Button
        icon={Navigation}
        label={t('routes.navigate')}
        isDisabled={isIncomplete}
        isPending={navigateMutation.isPending}
        style={styles.button}
        onPress={() => navigateMutation.submit(draft)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
