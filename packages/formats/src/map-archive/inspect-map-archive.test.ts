import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { inspectMapArchive } from './inspect-map-archive';

/** The signature and header chunk of a 256 by 256 pixel PNG. */
const TILE = Buffer.from(
  '89504e470d0a1a0a0000000d4948445200000100000001000806000000',
  'hex'
);

function inspectFiles(files) {
  return inspectMapArchive({
    entries: Object.entries(files).map(([path, bytes]) => ({
      path,
      size: bytes.length,
    })),
    readEntry: async (path) => files[path],
  });
}

async function readLayout(files) {
  return (await inspectFiles(files))._unsafeUnwrap();
}

describe('inspectMapArchive', () => {
  it('reports the zoom range, tile count and tile size', async () => {
    const layout = await readLayout({ '1/0/0.png': TILE, '3/1/2.png': TILE });

    expect(layout).toMatchObject({
      minZoom: 1,
      maxZoom: 3,
      tileCount: 2,
      tileSize: 256,
    });
  });

  it.each([
    ['Map/Map/1/0/0.png', 'Map/Map/', '.png'],
    ['1\\0\\0.png', '', '.png'],
    ['./1/0/0.jpg', '', '.jpg'],
    ['2025/1/0/0.png.tile', '2025/', '.png.tile'],
  ])('finds the tile %s', async (path, rootPrefix, tileExtension) => {
    const layout = await readLayout({ [path]: TILE });

    expect(layout).toMatchObject({ rootPrefix, tileExtension });
  });

  it('gives TMS row 0 at zoom 2 the bounds of XYZ row 3', async () => {
    const { bounds } = await readLayout({
      'metadata.json': strToU8('{"scheme":"tms"}'),
      '2/1/0.png': TILE,
    });

    expect(bounds).toEqual({
      n: expect.closeTo(-66.51326),
      s: expect.closeTo(-85.05113),
      e: 0,
      w: -90,
    });
  });

  it('reads metadata with a byte order mark and CRLF', async () => {
    const layout = await readLayout({
      'Metadata.JSON': strToU8('\uFEFF{\r\n"name":"Tromsø","scheme":"TMS"}'),
      '2/1/0.png': TILE,
    });

    expect(layout).toMatchObject({ name: 'Tromsø', rowOrder: 'tms' });
  });

  it.each([
    [{ name: 'North\nsheet\u0000' }, { name: 'North sheet' }],
    [
      { attribution: '&copy; <a href="/">USGS</a><br>&ndash; 1998' },
      { attribution: '© USGS – 1998' },
    ],
  ])('converts the metadata %j to one line of text', async (json, expected) => {
    const layout = await readLayout({
      'metadata.json': strToU8(JSON.stringify(json)),
      '2/1/0.png': TILE,
    });

    expect(layout).toMatchObject(expected);
  });

  it('ignores a name that is not UTF-8', async () => {
    const layout = await readLayout({
      'metadata.json': Buffer.from('{"name":"Tromsø"}', 'latin1'),
      '2/1/0.png': TILE,
    });

    expect(layout.name).toBeNull();
  });

  it('gives a complete zoom level the longitudes of the world', async () => {
    const layout = await readLayout({ '1/0/0.png': TILE, '1/1/0.png': TILE });

    expect(layout.bounds).toMatchObject({ w: -180, e: 180 });
  });

  it('renames tiles that do not match the most common extension', async () => {
    const layout = await readLayout({
      '1/0/0.png': TILE,
      '1/0/1.jpg': TILE,
      '1/1/1.jpg': TILE,
    });

    expect(layout.tileRenames).toEqual([
      { fromPath: '1/0/0.png', toPath: '1/0/0.jpg' },
    ]);
  });

  it('lists zero-byte tiles without counting them', async () => {
    const layout = await readLayout({
      '1/0/0.png': new Uint8Array(),
      '1/0/1.png': TILE,
    });

    expect(layout).toMatchObject({
      tileCount: 1,
      emptyTilePaths: ['1/0/0.png'],
    });
  });

  it.each([
    ['empty', {}],
    ['no-tiles', { 'photos/overview.png': TILE }],
    ['unsafe-path', { '1/0/0.png': TILE, '../escape.txt': TILE }],
    ['multiple-tile-sets', { 'a/1/0/0.png': TILE, 'b/1/0/0.png': TILE }],
    ['unsupported-projection', { '1/3/0.png': TILE }],
    [
      'unsupported-projection',
      {
        '1/0/0.png': TILE,
        'tilemapresource.xml': strToU8('<TileSets profile="raster">'),
      },
    ],
    ['invalid-metadata', { '1/0/0.png': TILE, 'metadata.json': strToU8('{') }],
    [
      'invalid-metadata',
      { '1/0/0.png': TILE, 'metadata.json': strToU8('{"scheme":"zyx"}') },
    ],
    ['invalid-tile', { '1/0/0.png': strToU8('404 Not Found') }],
  ])('rejects an archive as %s', async (code, files) => {
    const result = await inspectFiles(files);

    expect(result._unsafeUnwrapErr().code).toBe(code);
  });

  it('rejects more than 500,000 entries', async () => {
    const result = await inspectMapArchive({
      entries: Array(500_001).fill({ path: '1/0/0.png', size: 1 }),
      readEntry: async () => TILE,
    });

    expect(result._unsafeUnwrapErr().code).toBe('too-many-entries');
  });
});
