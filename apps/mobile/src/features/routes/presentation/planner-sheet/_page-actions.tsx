import { spacing } from '@northing/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import type { LabeledAction } from '@/core/toasts/toasts';

import { useRoutesFeature } from '../routes-context';

/** The last row of a page that returns to the overview. */
export function PageActions({
  deleteAction,
}: {
  readonly deleteAction?: LabeledAction;
}): ReactNode {
  const { showOverview } = useRoutesFeature().planner;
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
        onPress={showOverview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  doneButton: { flex: 1 },
});
