import { formatInteger } from '@northing/geo';
import type { ReactNode } from 'react';

import { Button } from '../../../core/components/button';
import { t } from '../../../core/i18n/translate';
import { finishDrawing, hasEnoughVertices } from '../domain/draft';
import { getMaxVertexCount } from '../domain/object-type';
import styles from './drawing-hint.module.css';
import { useEditor, useEditorState } from './editor-context';

export function DrawingHint(): ReactNode {
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);
  if (!draft?.isDrawing) return null;

  const { object } = draft;
  const maxCount = getMaxVertexCount(object);
  return (
    <div className={styles.hint}>
      <p>
        {object.coords.length >= maxCount
          ? t('plan.vertexLimit', { count: formatInteger(maxCount) })
          : t(object.kind === 'point' ? 'plan.pointHint' : 'plan.shapeHint')}
      </p>
      {hasEnoughVertices(object) && (
        <Button
          variant="plain"
          label={t('objects.picker.done')}
          onClick={() => editor.updateDraft(finishDrawing)}
        />
      )}
    </div>
  );
}
