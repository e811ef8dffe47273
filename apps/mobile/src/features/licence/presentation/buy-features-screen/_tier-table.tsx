import { spacing } from '@northing/design';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';
import { useIsStackedLayout } from '@/core/use-window-size';

const ROW_NAMES = ['objects', 'routes', 'tracks', 'server'] as const;

/** Compares the free version with the full one. */
export function TierTable(): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        {!isStacked && (
          <Text variant="heading" style={styles.feature}>
            {t('licence.tiers.title')}
          </Text>
        )}
        <Text variant="heading" color="secondaryText" style={styles.value}>
          {t('licence.tiers.free')}
        </Text>
        <Text variant="heading" color="primary" style={styles.value}>
          {t('licence.tiers.full')}
        </Text>
      </View>
      {ROW_NAMES.map((name) => (
        <Fragment key={name}>
          <Divider />
          <TierRow name={name} />
        </Fragment>
      ))}
    </Card>
  );
}

function TierRow({
  name,
}: {
  readonly name: (typeof ROW_NAMES)[number];
}): ReactNode {
  const isStacked = useIsStackedLayout();
  const feature = t(`licence.tiers.${name}`);
  const free = t(`licence.tiers.${name}.free`);
  const full = t(
    name === 'server' ? 'licence.tiers.included' : 'licence.tiers.unlimited'
  );

  return (
    <View
      accessible
      aria-label={t('licence.tiers.row', { feature, free, full })}
      style={styles.row}
    >
      <Text
        variant="secondary"
        style={isStacked ? styles.stackedFeature : styles.feature}
      >
        {feature}
      </Text>
      <Text variant="secondary" color="secondaryText" style={styles.value}>
        {free}
      </Text>
      <Text variant="secondaryStrong" color="primary" style={styles.value}>
        {full}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  feature: { flex: 1.5 },
  stackedFeature: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
});
