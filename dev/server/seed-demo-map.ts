import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { listMaps } from '@northing/server/features/maps/map-queries';
import {
  type MapStorage,
  uploadMap,
} from '@northing/server/features/maps/upload-map';

const DEMO_MAP_URL = new URL('../public/demo-topo.zip', import.meta.url);

/** Uploads the demo map, unless the group has a map. */
export async function seedDemoMap(
  storage: MapStorage,
  groupId: string
): Promise<void> {
  if ((await listMaps(storage.database, groupId)).length > 0) return;

  const result = await uploadMap(storage, {
    groupId,
    fileName: 'demo-topo.zip',
    sizeBytes: (await stat(DEMO_MAP_URL)).size,
    content: createReadStream(DEMO_MAP_URL),
  });
  if (result.isErr()) throw new Error(result.error.message);
}
