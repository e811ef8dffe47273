import { calculateAnchor, type LatLon } from '@northing/geo';
import { isActiveEmergency, type MapObject } from '@northing/protocol';
import { type ReactNode, useMemo } from 'react';

import { useMapView } from '../../../core/map/map-camera';
import { LabeledMarker } from '../../../core/map/map-marker';
import { selectMarkers } from '../../../core/map/select-markers';
import { useItemLayers } from '../../../core/map/use-feature-layers';
import {
  useEmergencies,
  useGroupObjects,
} from '../../group/presentation/group-context';
import { isDraftInProgress } from '../domain/draft';
import { useEditor, useEditorState } from './editor-context';
import { ObjectBadge } from './object-badge';
import { buildShapeLayers, convertObject } from './shape-layers';

/** Draws the group's objects, apart from the one in the editor. */
export function ObjectLayer(): ReactNode {
  const editor = useEditor();
  const allObjects = useGroupObjects();
  const emergencies = useEmergencies();
  const draftId = useEditorState(({ draft }) => draft?.object.id);
  const view = useMapView();

  const objects = useMemo(() => {
    if (draftId === undefined) return allObjects;
    const otherObjects = new Map(allObjects);
    otherObjects.delete(draftId);
    return otherObjects;
  }, [allObjects, draftId]);

  useItemLayers(objects, {
    slot: 'objects',
    buildLayers: buildShapeLayers,
    convertItem: convertObject,
    onClick: (object) => {
      // While the user shapes a draft, a click belongs to that draft.
      const { draft } = editor.store.getState();
      if (draft && isDraftInProgress(draft)) return;
      editor.openObject(object);
    },
  });

  const spacedAnchors = useMemo(
    () => selectMarkers(listAnchors(objects.values()), view),
    [objects, view]
  );
  const markedAnchors = [
    ...spacedAnchors.filter(({ object }) => !isActiveEmergency(object)),
    ...listAnchors(emergencies.filter(({ id }) => id !== draftId)),
  ];

  return markedAnchors.map(({ object, ...position }) => (
    <LabeledMarker
      key={object.id}
      position={position}
      level={isActiveEmergency(object) ? 'emergency' : 'object'}
      name={object.name}
      onClick={() => editor.openObject(object)}
    >
      <ObjectBadge symbol={object.symbol} colour={object.colour} />
    </LabeledMarker>
  ));
}

interface ObjectAnchor extends LatLon {
  readonly object: MapObject;
}

/** A version of an object is immutable, so its anchor is calculated once. */
const anchorCache = new WeakMap<MapObject, ObjectAnchor | null>();

function listAnchors(objects: Iterable<MapObject>): ObjectAnchor[] {
  const anchors: ObjectAnchor[] = [];
  for (const object of objects) {
    const anchor = findAnchor(object);
    if (anchor !== null) anchors.push(anchor);
  }
  return anchors;
}

function findAnchor(object: MapObject): ObjectAnchor | null {
  const cachedAnchor = anchorCache.get(object);
  if (cachedAnchor !== undefined) return cachedAnchor;

  const position = calculateAnchor(object);
  const anchor = position && { lat: position.lat, lon: position.lon, object };
  anchorCache.set(object, anchor);
  return anchor;
}
