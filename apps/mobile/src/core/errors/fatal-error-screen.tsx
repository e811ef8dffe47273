import { palettes, spacing } from '@northing/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../components/empty-state';
import { t } from '../i18n/translate';
import { ThemeContext } from '../theme/theme-context';

/** Needs no service. It is dark, because the user's theme may be unknown. */
export function FatalErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <ThemeContext value="dark">
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t('fatalError.title')}
          message={t('fatalError.message')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palettes.dark.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
});
