import { type ReactNode, useMemo } from 'react';

import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import { useLimits } from '@/features/licence/presentation/licence-context';
import {
  useObjectsFeature,
  useObjectsState,
} from '@/features/objects/presentation/objects-context';
import {
  useRoutesFeature,
  useRoutesState,
} from '@/features/routes/presentation/routes-context';

import { isMessageIncomplete } from '../../domain/import-draft';
import {
  countItems,
  type ImportPlan,
  planImport,
} from '../../domain/import-plan';
import type { ImportPreview } from '../../domain/import-preview';
import { ActionFooter, ButtonRow } from '../action-layout';
import { useSharingFeature } from '../sharing-context';
import { PreviewList } from './_preview-list';
import { PreviewSummary } from './_preview-summary';

interface PreviewProps {
  readonly preview: ImportPreview;
  readonly onAccept: () => void;
}

export function Preview({ preview, onAccept }: PreviewProps): ReactNode {
  const { rejectImport, requestNextPart } = useSharingFeature().importer;
  const plan = useImportPlan(preview);
  const isIncomplete = isMessageIncomplete(preview.draft);

  return (
    <>
      <PreviewList
        draft={preview.draft}
        plan={plan}
        header={<PreviewSummary preview={preview} plan={plan} />}
      />
      <ActionFooter>
        {isIncomplete && (
          <Button label={t('import.addNextPart')} onPress={requestNextPart} />
        )}
        {countItems(plan.accepted) > 0 ? (
          <ButtonRow
            buttons={[
              {
                label: t('import.reject'),
                variant: 'secondary',
                onPress: rejectImport,
              },
              {
                label: t('import.accept'),
                variant: isIncomplete ? 'secondary' : 'primary',
                onPress: onAccept,
              },
            ]}
          />
        ) : (
          <Button
            variant="secondary"
            label={t(isIncomplete ? 'import.reject' : 'import.importAnother')}
            onPress={rejectImport}
          />
        )}
      </ActionFooter>
    </>
  );
}

/** Follows the stored data and the tier, which can change during a preview. */
function useImportPlan({ draft, sameNameTracks }: ImportPreview): ImportPlan {
  // Subscribes to the tier, on which both capacities depend.
  useLimits();
  const objectsById = useObjectsState((state) => state.objectsById);
  const routesById = useRoutesState((state) => state.routesById);
  const objectCapacity = useObjectsFeature().getRemainingCapacity();
  const routeCapacity = useRoutesFeature().getRemainingCapacity();

  return useMemo(
    () =>
      planImport(draft, {
        objectsById,
        routesById,
        sameNameTracks,
        objectCapacity,
        routeCapacity,
      }),
    [
      draft,
      objectsById,
      routesById,
      sameNameTracks,
      objectCapacity,
      routeCapacity,
    ]
  );
}
