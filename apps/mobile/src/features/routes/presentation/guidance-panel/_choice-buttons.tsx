import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import type { LabeledAction } from '@/core/toasts/toasts';

interface ChoiceButtonsProps {
  readonly primaryAction: LabeledAction;
  readonly secondaryAction: LabeledAction | null;
}

export function ChoiceButtons({
  primaryAction,
  secondaryAction,
}: ChoiceButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <Button
          variant="secondary"
          style={styles.button}
          {...secondaryAction}
        />
      )}
      <Button style={styles.button} {...primaryAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
