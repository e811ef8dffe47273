import { spacing } from '@northing/design';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { t } from '../i18n/translate';
import { usePalette } from '../theme/theme-context';

export function LoadingIndicator(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().primary}
      style={{ margin: spacing.xl }}
    />
  );
}
