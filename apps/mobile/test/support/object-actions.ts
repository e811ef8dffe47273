import { buildObject } from '@/features/objects/domain/build-object';

import { OSLO } from './builders';
import { runAction } from './render-app';

/** Stores one object for each entry of `overrides`, ignoring the tier. */
export async function storeObjects(services, overrides) {
  const objects = overrides.map((fields) =>
    buildObject(
      { kind: 'point', name: 'Camp', coords: [OSLO], ...fields },
      Date.now()
    )
  );
  await runAction(() =>
    services.core.database.runTransaction((transaction) =>
      services.objects.writeObjects(transaction, objects)
    )
  );
  return objects;
}

/** Returns the fields of `count` points on a square grid around `OSLO`. */
export function buildPointGrid(count, stepDeg) {
  const columnCount = Math.ceil(Math.sqrt(count));
  const getOffsetDeg = (index) => (index - columnCount / 2) * stepDeg;
  return Array.from({ length: count }, (_, index) => ({
    name: `Marker ${index}`,
    coords: [
      {
        lat: OSLO.lat + getOffsetDeg(Math.floor(index / columnCount)),
        lon: OSLO.lon + getOffsetDeg(index % columnCount) * 2,
      },
    ],
  }));
}

export function listObjects(services) {
  return [...services.objects.store.getState().objectsById.values()];
}
