import { spacing } from '@northing/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { t } from '@/core/i18n/translate';
import type { LabeledAction } from '@/core/toasts/toasts';

interface PageActionsProps {
  readonly deleteAction?: LabeledAction;
  readonly onDone: () => void;
}

/** The last row of a page that returns to the overview. */
export function PageActions({
  deleteAction,
  onDone,
}: PageActionsProps): ReactNode {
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
        onPress={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  doneButton: { flex: 1 },
});
