import type { MapObject } from '@northing/protocol';
import { memo, type ReactNode } from 'react';

import { ObjectBadge } from '@/features/objects/presentation/object-badge';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { useMapFeature } from '../map-context';
import { LabeledMarker } from './labeled-marker';
import { MARKER_Z_INDEX } from './marker-order';

export function ObjectLayer(): ReactNode {
  const objectsById = useObjectsState((state) => state.objectsById);
  return Array.from(objectsById.values(), (object) => (
    <ObjectMarker key={object.id} object={object} />
  ));
}

const ObjectMarker = memo(function ObjectMarker({
  object,
}: {
  readonly object: MapObject;
}): ReactNode {
  const { setSelection } = useMapFeature();
  const [position] = object.coords;
  if (position === undefined) return null;

  return (
    <LabeledMarker
      position={position}
      name={object.name}
      zIndex={MARKER_Z_INDEX.object}
      onPress={() => setSelection({ type: 'object', id: object.id })}
    >
      <ObjectBadge object={object} variant="marker" />
    </LabeledMarker>
  );
});
