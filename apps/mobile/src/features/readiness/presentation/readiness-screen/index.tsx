import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { ScrollScreen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useReadiness } from '../use-readiness';
import { CheckList } from './_check-list';

export function ReadinessScreen(): ReactNode {
  const readiness = useReadiness();

  return (
    <ScrollScreen title={t('readiness.title')}>
      {readiness.status === 'loading' && <LoadingIndicator />}
      {readiness.status === 'error' && (
        <EmptyState
          icon={TriangleAlert}
          title={t('readiness.error')}
          message={t('readiness.error.message')}
        />
      )}
      {readiness.status === 'loaded' && <CheckList checks={readiness.checks} />}
    </ScrollScreen>
  );
}
