import { spacing } from '@northing/design';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';

interface ChildrenProps {
  readonly children: ReactNode;
}

/** The scrolling content above an {@link ActionFooter}. */
export function ScrollBody({ children }: ChildrenProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps the actions of a screen visible below its scrolling content. */
export function ActionFooter({ children }: ChildrenProps): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

interface ButtonRowProps {
  readonly buttons: readonly ComponentProps<typeof Button>[];
}

/** Puts `buttons` side by side, and wraps them at a large font size. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
