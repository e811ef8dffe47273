import { spacing } from '@northing/design';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';

import type { ReadinessCheck } from '../../domain/readiness-checks';
import { useRemedies } from './_use-remedies';

const STATUS_BADGES = {
  passed: { icon: Check, color: 'success' },
  failed: { icon: TriangleAlert, color: 'warning' },
  unknown: { icon: Ellipsis, color: 'secondaryText' },
} as const;

export function CheckRow({
  check: { status, title, message, remedy },
}: {
  readonly check: ReadinessCheck;
}): ReactNode {
  const remedies = useRemedies();
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconBadge {...STATUS_BADGES[status]} />}
        title={title}
        subtitle={message}
      />
      {remedy && (
        <Button
          variant="secondary"
          label={t(`readiness.remedy.${remedy}`)}
          onPress={remedies[remedy]}
          style={styles.remedy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  remedy: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
