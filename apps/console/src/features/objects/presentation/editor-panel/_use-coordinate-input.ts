import { parseCoordinate } from '@northing/geo';
import { useState } from 'react';

import { t } from '../../../../core/i18n/translate';
import { showPositions } from '../../../../core/map/map-camera';
import { useMap } from '../../../../core/map/map-context';
import { appendVertex, commitShape, type Draft } from '../../domain/draft';
import { useEditor } from '../editor-context';

export interface CoordinateInput {
  /** The vertex in the field. `coords.length` is a new one. */
  readonly vertexIndex: number;
  /** Typed text that is not applied yet. */
  readonly text: string | null;
  readonly error: string | null;
  readonly setText: (text: string) => void;
  readonly selectVertex: (index: number) => void;
  /** Returns the draft with `text` applied, or `null` after showing an error. */
  readonly applyText: () => Draft | null;
}

export function useCoordinateInput(draft: Draft): CoordinateInput {
  const map = useMap();
  const editor = useEditor();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const { coords } = draft.object;
  const text = draft.coordinateText;
  const vertexIndex = draft.isDrawing
    ? coords.length
    : Math.max(0, Math.min(selectedIndex, coords.length - 1));

  function setText(coordinateText: string | null): void {
    editor.updateDraft((current) => ({ ...current, coordinateText }));
    setError(null);
  }

  function applyText(): Draft | null {
    if (!text?.trim()) {
      setText(null);
      return draft;
    }
    const position = parseCoordinate(text);
    if (position.isErr()) {
      setError(t(`objects.coordinateError.${position.error.code}`));
      return null;
    }

    const reshapedDraft =
      vertexIndex === coords.length
        ? appendVertex(draft, position.value)
        : commitShape(draft, coords.with(vertexIndex, position.value));
    const nextDraft = { ...reshapedDraft, coordinateText: null };
    editor.updateDraft(() => nextDraft);
    showPositions(map, nextDraft.object.coords);
    return nextDraft;
  }

  return {
    vertexIndex,
    text,
    error,
    applyText,
    setText,
    selectVertex: (index) => {
      if (applyText()) setSelectedIndex(index);
    },
  };
}
