import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { ProgressCard } from '@/core/components/progress-card';
import { Screen } from '@/core/components/screen';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import { useImportState, useSharingFeature } from '../sharing-context';
import { ImportInput } from './_import-input';
import { Preview } from './_preview';
import { useAcceptImport } from './_use-accept-import';
import { useImportRequests } from './_use-import-requests';

export function ImportScreen(): ReactNode {
  const step = useImportState((state) => state.step);
  const { rejectImport } = useSharingFeature().importer;
  const acceptImport = useAcceptImport();
  useImportRequests();

  return (
    <Screen title={t('import.title')}>
      {step.status === 'input' && <ImportInput error={step.error} />}
      {step.status === 'reading' && (
        <ProgressCard
          title={step.fileName || t('import.unnamedFile')}
          statusText={t('import.reading', { percent: step.percent })}
          percent={step.percent}
          onCancel={rejectImport}
        />
      )}
      {step.status === 'preview' && (
        <Preview
          preview={step.preview}
          onAccept={() => acceptImport(step.preview)}
        />
      )}
      {step.status === 'saving' && (
        <Card isPadded>
          <Text variant="heading">{t('import.saving')}</Text>
          <LoadingIndicator />
        </Card>
      )}
    </Screen>
  );
}
