import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { Divider } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { formatCount, t } from '@/core/i18n/translate';

import { isDraftEmpty, isMessageIncomplete } from '../../domain/import-draft';
import { countItems, type ImportPlan } from '../../domain/import-plan';
import type { ImportPreview } from '../../domain/import-preview';
import { summarizeContent } from '../summarize-content';
import { MissingPartsNotice } from './_missing-parts-notice';

interface PreviewSummaryProps {
  readonly preview: ImportPreview;
  readonly plan: ImportPlan;
}

/** States the outcome and every omission above a list that may be long. */
export function PreviewSummary({
  preview: { draft, fileName },
  plan: { accepted, omitted, duplicates },
}: PreviewSummaryProps): ReactNode {
  if (isDraftEmpty({ ...draft, positions: [] })) return null;

  const duplicateCount = countItems(duplicates);
  const skippedCount = draft.skippedLines.length;
  const details = [
    fileName,
    duplicateCount > 0 && formatCount('import.duplicateCount', duplicateCount),
    skippedCount > 0 && formatCount('import.skippedCount', skippedCount),
  ];
  const summary = summarizeContent(accepted);

  return (
    <Card>
      <ListRow
        title={
          summary ? t('import.willAdd', { summary }) : t('import.nothingNew')
        }
        subtitle={details.filter(Boolean).join(' · ') || undefined}
        leading={
          <IconBadge icon={Download} color={summary ? 'primary' : 'stale'} />
        }
      />
      {isMessageIncomplete(draft) && (
        <>
          <Divider />
          <MissingPartsNotice missingParts={draft.missingParts} />
        </>
      )}
      {draft.hasTagMismatch && (
        <>
          <Divider />
          <Notice
            icon={TriangleAlert}
            color="warning"
            message={t('import.tagMismatch')}
          />
        </>
      )}
      {countItems(omitted) > 0 && (
        <>
          <Divider />
          <Notice
            icon={Lock}
            color="warning"
            message={t('import.overLimit', {
              summary: summarizeContent(omitted),
            })}
            action={{
              label: t('import.upgrade'),
              onPress: () => router.navigate('/buy-features'),
            }}
          />
        </>
      )}
      {draft.warnings.map(({ code, count }) => (
        <Fragment key={code}>
          <Divider />
          <Notice
            icon={Info}
            color="warning"
            message={formatCount(`import.warning.${code}`, count)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
