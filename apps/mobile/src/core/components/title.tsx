import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../use-window-size';
import { Text } from './text';

/** The title in the header row of a screen, a sheet or a drawer. */
export function Title({ text }: { readonly text: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant={useIsNarrowWindow() ? 'readout' : 'title'}
      numberOfLines={2}
      style={styles.title}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
