import type { MapObject } from '@northing/protocol';
import { type ReactNode, useMemo } from 'react';

import { LabeledMarker } from '../../../../core/map/map-marker';
import { useFeatureLayers } from '../../../../core/map/use-feature-layers';
import type { LayerOptions } from '../../../../core/map/use-map-layers';
import { commitShape } from '../../domain/draft';
import { useEditor, useEditorState } from '../editor-context';
import { ObjectBadge } from '../object-badge';
import { buildShapeLayers, convertObject } from '../shape-layers';
import { DrawingLayer } from './_drawing-layer';
import { useVertexHandles } from './_use-vertex-handles';

const LAYER_OPTIONS: LayerOptions = {
  slot: 'draft',
  buildLayers: buildShapeLayers,
};

/** Draws the object in the editor, and lets the user draw or reshape it. */
export function DraftLayer(): ReactNode {
  const draft = useEditorState((state) => state.draft);
  if (draft === null) return null;

  const { object, isDrawing } = draft;
  if (isDrawing)
    return <DrawingLayer object={object} layerOptions={LAYER_OPTIONS} />;
  return object.kind === 'point' ? (
    <DraftPoint object={object} />
  ) : (
    <DraftShape object={object} />
  );
}

function DraftPoint({ object }: { readonly object: MapObject }): ReactNode {
  const editor = useEditor();
  const [position] = object.coords;
  if (position === undefined) return null;

  return (
    <LabeledMarker
      position={position}
      level="selection"
      name={object.name}
      onDragEnd={(newPosition) =>
        editor.updateDraft((draft) => commitShape(draft, [newPosition]))
      }
    >
      <ObjectBadge symbol={object.symbol} colour={object.colour} />
    </LabeledMarker>
  );
}

function DraftShape({ object }: { readonly object: MapObject }): null {
  useFeatureLayers(
    useMemo(() => [convertObject(object)], [object]),
    LAYER_OPTIONS
  );
  useVertexHandles(object);
  return null;
}
