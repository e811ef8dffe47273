import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledValue } from '@/core/components/labeled-value';
import { useIsStackedLayout } from '@/core/use-window-size';

interface FigureGridProps {
  readonly figures: readonly {
    readonly label: string;
    readonly value: string;
  }[];
}

export function FigureGrid({ figures }: FigureGridProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          style={isStacked ? styles.stackedCell : styles.cell}
        >
          <LabeledValue {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.sm },
  stackedCell: { width: '100%' },
});
