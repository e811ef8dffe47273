import { getDocumentAsync } from 'expo-document-picker';
import { delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { addProtocol } from 'maplibre-gl';

import {
  FAKE_FILE_SCHEME,
  FakeMapArchiveStorage,
} from '../fakes/fake-map-archive-storage';

/** Keeps map files in IndexedDB, and lets MapLibre read tiles from there. */
export function createBrowserMapStorage(): FakeMapArchiveStorage {
  addProtocol(FAKE_FILE_SCHEME, async ({ url }) => {
    const bytes = await get<Uint8Array>(
      url.replace(`${FAKE_FILE_SCHEME}://`, '')
    );
    // MapLibre draws an empty response as a transparent tile.
    return { data: new Uint8Array(bytes ?? []).buffer };
  });

  return new FakeMapArchiveStorage(
    { getMany, setMany, deleteMany: delMany, listPaths: keys },
    {
      pickArchive: async () => {
        const { assets } = await getDocumentAsync({ base64: false });
        const asset = assets?.[0];
        return asset ? { ...asset, sizeBytes: asset.size ?? null } : null;
      },
      readArchive: async ({ uri }) => (await fetch(uri)).bytes(),
    }
  );
}
