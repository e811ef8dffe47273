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
import { PositionRelay } from './position-relay';

const MAX_SHOWN_REMARK_COUNT = 20;
const MAX_SHOWN_RELAY_COUNT = 10;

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
      <RemarkList
        duplicateCount={candidates.objects.length - objects.length}
        remarks={candidates.remarks}
      />
      {candidates.positions
        .slice(0, MAX_SHOWN_RELAY_COUNT)
        .map((position, index) => (
          <PositionRelay
            key={`${index} ${position.name}`}
            position={position}
            onRelayed={candidates.objects.length === 1 ? onClose : undefined}
          />
        ))}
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

interface RemarkListProps {
  readonly duplicateCount: number;
  readonly remarks: readonly string[];
}

function RemarkList({ duplicateCount, remarks }: RemarkListProps): ReactNode {
  const hiddenCount = remarks.length - MAX_SHOWN_REMARK_COUNT;
  if (duplicateCount === 0 && remarks.length === 0) return null;

  return (
    <ul className="secondary warning">
      {duplicateCount > 0 && (
        <li>{formatCount('exchange.duplicates', duplicateCount)}</li>
      )}
      {remarks.slice(0, MAX_SHOWN_REMARK_COUNT).map((remark, index) => (
        <li key={index}>{remark}</li>
      ))}
      {hiddenCount > 0 && (
        <li>
          {t('exchange.moreRemarks', { count: formatInteger(hiddenCount) })}
        </li>
      )}
    </ul>
  );
}
