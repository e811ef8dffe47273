import { calculateAnchor } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import { memo, type ReactNode } from 'react';

import { formatCount } from '@/core/i18n/translate';
import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import {
  useEditorState,
  useObjectsState,
} from '@/features/objects/presentation/objects-context';

import { MAX_OBJECT_MARKER_COUNT } from '../../domain/visible-objects';
import { useMapFeature, useMapScreenState } from '../map-context';
import {
  type PositionHandler,
  useSheetPositionHandler,
} from '../use-active-sheet';
import { ClusterMarker } from './cluster-marker';
import { LabeledMarker } from './labeled-marker';
import { MARKER_Z_INDEX } from './marker-order';
import { MAX_VERTEX_MARKER_COUNT } from './object-draft-layer';
import { ObjectShape } from './object-shape';
import { useVisibleObjects } from './use-visible-objects';

/** The stored objects, except the one that `ObjectDraftLayer` draws. */
export function ObjectLayer(): ReactNode {
  const onPick = useSheetPositionHandler();
  const isEditing = useEditorState(({ draft }) => draft !== null);
  const editedId = useEditorState(({ draft }) => draft?.original?.id);
  const editedObject = useObjectsState(({ objectsById }) =>
    editedId ? objectsById.get(editedId) : undefined
  );
  const selectedId = useMapScreenState(({ selection }) => selection?.id);
  // The selected object is drawn separately, so that no cluster hides it.
  const selectedObject = useObjectsState(({ objectsById }) =>
    selectedId && !isEditing ? objectsById.get(selectedId) : undefined
  );
  const { clusters, shapes } = useVisibleObjects({
    excludedObject: editedObject ?? selectedObject,
    maxMarkerCount:
      MAX_OBJECT_MARKER_COUNT - (isEditing ? MAX_VERTEX_MARKER_COUNT : 1),
  });

  // The canvas requires a stable order of shapes.
  const sortedShapes = shapes
    .concat(selectedObject ?? [])
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const markedObjects = clusters
    .flatMap(({ points }) => (points.length === 1 ? points : []))
    .map(({ object }) => object);
  return (
    <>
      {sortedShapes.map((object) => (
        <SelectableShape key={object.id} object={object} onPick={onPick} />
      ))}
      {clusters
        .filter(({ points }) => points.length > 1)
        .map((cluster) => (
          <ClusterMarker
            key={cluster.points[0]?.object.id}
            cluster={cluster}
            label={formatCount('objects.count', cluster.points.length)}
            color="primary"
            zIndex={MARKER_Z_INDEX.object}
          />
        ))}
      {markedObjects.concat(selectedObject ?? []).map((object) => (
        <ObjectMarker key={object.id} object={object} onPick={onPick} />
      ))}
    </>
  );
}

interface ObjectProps {
  readonly object: MapObject;
  /** Replaces selection while a sheet takes the taps on the map. */
  readonly onPick: PositionHandler | null;
}

const SelectableShape = memo(function SelectableShape({
  object,
  onPick,
}: ObjectProps): ReactNode {
  const { setSelection } = useMapFeature();
  const selectObject = (): void =>
    setSelection({ type: 'object', id: object.id });

  return (
    <ObjectShape object={object} onPress={onPick ? undefined : selectObject} />
  );
});

const ObjectMarker = memo(function ObjectMarker({
  object,
  onPick,
}: ObjectProps): ReactNode {
  const { setSelection } = useMapFeature();
  const position = calculateAnchor(object);
  if (position === null) return null;

  return (
    <LabeledMarker
      position={position}
      name={object.name}
      zIndex={MARKER_Z_INDEX.object}
      onPress={() => {
        if (onPick) onPick(position, object.name);
        else setSelection({ type: 'object', id: object.id });
      }}
    >
      <ObjectBadge object={object} variant="marker" />
    </LabeledMarker>
  );
});
