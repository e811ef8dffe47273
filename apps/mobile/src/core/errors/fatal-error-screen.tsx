import { palettes } from '@northing/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/empty-state';
import { t } from '../i18n/translate';
import { ThemeContext } from '../theme/theme-context';

/** Needs no service. It is dark, because the user's theme may be unknown. */
export function FatalErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <ThemeContext value="dark">
      <View style={styles.screen}>
        <EmptyState
          icon={TriangleAlert}
          title={t('fatalError.title')}
          message={t('fatalError.message')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: palettes.dark.background,
  },
});
