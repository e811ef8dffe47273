import { radius, spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../theme/theme-context';
import { Divider } from './divider';

interface CardProps extends ViewProps {
  /** For content other than rows, which have their own padding. */
  readonly isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactNode {
  const { card } = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: card },
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface CardSegmentProps {
  readonly index: number;
  readonly rowCount: number;
  readonly children: ReactNode;
}

/** One row of a virtualized list, whose rows together look like one card. */
export function CardSegment({
  index,
  rowCount,
  children,
}: CardSegmentProps): ReactNode {
  return (
    <Card
      style={[
        index > 0 && styles.squareTop,
        index < rowCount - 1 && styles.squareBottom,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
