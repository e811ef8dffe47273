import { maxFontScales, radius, sizes, spacing } from '@northing/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../theme/font-scale';
import { usePalette } from '../theme/theme-context';
import type { LabeledAction } from '../toasts/toasts';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly action?: LabeledAction;
}

/** Replaces content that is empty, unavailable or failed. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { fieldFill } = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: fieldFill }]}>
        <Icon icon={icon} color="primary" size={sizes.largeIcon} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <MaxFontScaleContext value={maxFontScales.heading}>
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      </MaxFontScaleContext>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.mapPanelWidth,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.illustration,
    height: sizes.illustration,
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: spacing.lg },
});
