import { formatCoordinate, parseCoordinate } from '@northing/geo';
import { MIN_VERTEX_COUNTS } from '@northing/protocol';
import {
  ChevronLeftIcon,
  ChevronRightIcon,
  CircleMinusIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../../core/components/button';
import { TextField } from '../../../../core/components/fields';
import { useSettings } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useMap } from '../../../../core/map/map-context';
import { MapMarker } from '../../../../core/map/map-marker';
import { commitShape, type Draft } from '../../domain/draft';
import { useEditor } from '../editor-context';
import type { CoordinateInput } from './_use-coordinate-input';
import styles from './editor-panel.module.css';

interface VertexFieldsProps {
  readonly draft: Draft;
  readonly input: CoordinateInput;
}

/** Edits one vertex at a time as text, which needs no pointer. */
export function VertexFields({ draft, input }: VertexFieldsProps): ReactNode {
  const { coordFormat } = useSettings();
  const { kind, coords } = draft.object;
  const { vertexIndex, text } = input;
  const vertex = coords[vertexIndex];
  const typedPosition = parseCoordinate(text ?? '').unwrapOr(undefined);

  function getLabel(): string {
    if (kind === 'point') return t('objects.field.coordinate');
    if (vertex === undefined) return t('objects.field.newVertex');
    return t('objects.field.vertex', {
      number: vertexIndex + 1,
      count: coords.length,
    });
  }

  return (
    <>
      <TextField
        label={getLabel()}
        placeholder={t('plan.coordinatePlaceholder')}
        value={text ?? (vertex ? formatCoordinate(vertex, coordFormat) : '')}
        hint={
          typedPosition &&
          t('objects.field.reading', {
            coordinate: formatCoordinate(typedPosition, coordFormat),
          })
        }
        error={input.error}
        onChange={input.setText}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || text === null) return;
          event.preventDefault();
          input.applyText();
        }}
      />
      {kind !== 'point' && !draft.isDrawing && (
        <VertexButtons draft={draft} input={input} />
      )}
    </>
  );
}

function VertexButtons({ draft, input }: VertexFieldsProps): ReactNode {
  const map = useMap();
  const editor = useEditor();
  const { kind, coords } = draft.object;
  const { vertexIndex, selectVertex } = input;
  const vertex = coords[vertexIndex];

  function continueDrawing(): void {
    if (!input.applyText()) return;
    editor.updateDraft((current) => ({ ...current, isDrawing: true }));
    map.getCanvas().focus();
  }

  return (
    <div className={styles.vertexButtons}>
      {vertex && (
        <MapMarker position={vertex} level="grid">
          <div className={styles.selectedVertex} />
        </MapMarker>
      )}
      <IconButton
        icon={ChevronLeftIcon}
        label={t('objects.vertex.previous')}
        onClick={() => selectVertex((vertexIndex || coords.length) - 1)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={t('objects.vertex.next')}
        onClick={() => selectVertex((vertexIndex + 1) % coords.length)}
      />
      <IconButton
        icon={CircleMinusIcon}
        label={t('objects.vertex.remove')}
        disabled={
          coords.length <= MIN_VERTEX_COUNTS[kind] || input.text !== null
        }
        onClick={() =>
          editor.updateDraft((current) =>
            commitShape(current, coords.toSpliced(vertexIndex, 1))
          )
        }
      />
      <Button
        variant="plain"
        label={t('plan.addVertices')}
        onClick={continueDrawing}
      />
    </div>
  );
}
