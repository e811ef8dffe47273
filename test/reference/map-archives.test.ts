import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { t } from '@/core/i18n/translate';
import { createServices } from '@/create-services';

import { createTestDevice } from '../../apps/mobile/test/support/test-device';
import { getReferencePath, readReferenceJson } from './reference-files';

const { archives } = readReferenceJson('map-archives/expected.json');

async function importArchive(name) {
  const device = await createTestDevice();
  const bytes = readFileSync(getReferencePath(`map-archives/${name}`));
  device.pickedFile = { name, bytes };
  const { offlineMaps } = await createServices(device);
  const result = await offlineMaps.pickAndImportArchive();
  return { result, offlineMaps, paths: [...device.files.keys()] };
}

function matchBounds(bounds) {
  return Object.fromEntries(
    Object.entries(bounds).map(([side, value]) => [
      side,
      expect.closeTo(value, 6),
    ])
  );
}

const validArchives = archives.filter(({ valid }) => valid);
const needsFlip = ({ rowOrder, rowOrderEvidence }) =>
  rowOrder === 'tms' && rowOrderEvidence === null;

it.each(validArchives.filter((archive) => !needsFlip(archive)))(
  'reads the layout of $file',
  async ({ file, bounds, minZoom, maxZoom, rowOrder, tileSize }) => {
    const { result } = await importArchive(file);

    expect(result._unsafeUnwrap()).toMatchObject({
      minZoom,
      maxZoom,
      rowOrder,
      tileSize,
      bounds: matchBounds(bounds),
    });
  }
);

it.each(validArchives.filter(needsFlip))(
  'gives $file its bounds after a flip',
  async ({ file, bounds }) => {
    const { result, offlineMaps } = await importArchive(file);

    await offlineMaps.flipRows(result._unsafeUnwrap());

    expect(offlineMaps.store.getState().maps[0].bounds).toEqual(
      matchBounds(bounds)
    );
  }
);

it.each(validArchives)(
  'installs every tile of $file',
  async ({ file, tileCount, tileExtension }) => {
    const { paths } = await importArchive(file);

    const tilePattern = new RegExp(`^maps/[^/]+(/\\d+){3}${tileExtension}$`);
    expect(paths.filter((path) => tilePattern.test(path))).toHaveLength(
      tileCount
    );
  }
);

describe.each(archives.filter(({ valid }) => !valid))('$file', ({ file }) => {
  it('is reported as invalid', async () => {
    const { result } = await importArchive(file);

    expect(t(result._unsafeUnwrapErr().textKey)).toContain(
      'not a valid map archive'
    );
  });

  it('leaves no file', async () => {
    expect((await importArchive(file)).paths).toEqual([]);
  });
});
