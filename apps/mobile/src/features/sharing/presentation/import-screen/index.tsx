import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { LoadingIndicator } from '@/core/components/loading-indicator';
import { ProgressBar } from '@/core/components/progress-bar';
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
  const acceptImport = useAcceptImport();
  useImportRequests();

  return (
    <Screen title={t('import.title')}>
      {step.status === 'input' && <ImportInput error={step.error} />}
      {step.status === 'reading' && <ReadProgress {...step} />}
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

interface ReadProgressProps {
  readonly fileName: string;
  readonly percent: number;
}

function ReadProgress({ fileName, percent }: ReadProgressProps): ReactNode {
  const { rejectImport } = useSharingFeature().importer;
  const title = fileName || t('import.unnamedFile');

  return (
    <Card isPadded>
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <ProgressBar label={title} percent={percent} />
      <Text variant="secondary" color="secondaryText" isTabular>
        {t('import.reading', { percent })}
      </Text>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={rejectImport}
      />
    </Card>
  );
}
