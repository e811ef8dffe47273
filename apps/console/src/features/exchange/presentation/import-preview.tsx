import { formatInteger } from '@northing/geo';
import { MAX_GROUP_OBJECT_COUNT } from '@northing/protocol';
import { type ReactNode, useMemo } from 'react';

import { Button } from '../../../core/components/button';
import { DialogActions } from '../../../core/components/dialog';
import { VirtualList } from '../../../core/components/virtual-list';
import { formatCount, t } from '../../../core/i18n/translate';
import { showPositions } from '../../../core/map/map-camera';
import { useMap } from '../../../core/map/map-context';
import { useGroupObjects } from '../../group/presentation/group-context';
import { useEditor } from '../../objects/presentation/editor-context';
import { ObjectRow } from '../../objects/presentation/object-row';
import { useUndo } from '../../objects/presentation/use-undo';
import { type ImportCandidates, omitDuplicates } from '../domain/read-import';
import styles from './exchange.module.css';

const MAX_SHOWN_REMARK_COUNT = 20;

interface ImportPreviewProps {
  readonly candidates: ImportCandidates;
  readonly onClose: () => void;
}

export function ImportPreview({
  candidates,
  onClose,
}: ImportPreviewProps): ReactNode {
  const map = useMap();
  const { history } = useEditor();
  const { offerUndo } = useUndo();
  const existing = useGroupObjects();
  const objects = useMemo(
    () => omitDuplicates(candidates.objects, [...existing.values()]),
    [candidates, existing]
  );
  const duplicateCount = candidates.objects.length - objects.length;
  const hiddenRemarkCount = candidates.remarks.length - MAX_SHOWN_REMARK_COUNT;
  const isOverLimit = existing.size + objects.length > MAX_GROUP_OBJECT_COUNT;

  function publishObjects(): void {
    const summary = formatCount('objects.count', objects.length);
    offerUndo(t('import.added', { summary }), history.publishEdits(objects));
    showPositions(
      map,
      objects.flatMap(({ coords }) => coords)
    );
    onClose();
  }

  return (
    <>
      {objects.length === 0 ? (
        <strong>{t('import.nothingNew')}</strong>
      ) : (
        <div className={styles.preview}>
          <VirtualList
            label={t('import.preview')}
            items={objects}
            renderItem={(object) => <ObjectRow object={object} />}
          />
        </div>
      )}
      <ul className="secondary warning">
        {duplicateCount > 0 && (
          <li>{formatCount('exchange.duplicates', duplicateCount)}</li>
        )}
        {candidates.remarks
          .slice(0, MAX_SHOWN_REMARK_COUNT)
          .map((remark, index) => (
            <li key={index}>{remark}</li>
          ))}
        {hiddenRemarkCount > 0 && (
          <li>
            {t('exchange.moreRemarks', {
              count: formatInteger(hiddenRemarkCount),
            })}
          </li>
        )}
      </ul>
      {isOverLimit && (
        <p role="alert" className="danger">
          {t('exchange.overLimit')}
        </p>
      )}
      <DialogActions>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onClick={onClose}
        />
        <Button
          label={formatCount('exchange.add', objects.length)}
          disabled={objects.length === 0 || isOverLimit}
          onClick={publishObjects}
        />
      </DialogActions>
    </>
  );
}
