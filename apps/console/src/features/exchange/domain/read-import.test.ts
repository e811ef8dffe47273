import { expect, it } from 'vitest';

import { readImportFile, readImportText } from './read-import';

it('names what is wrong with a file', async () => {
  const result = await readImportFile(new File(['Meet at six'], 'notes.gpx'));

  expect(result.error).toContain('not a GPX, KML, KMZ');
});

it('offers a texted position both for a relay and as a point', () => {
  const result = readImportText(
    'T1|position|Mira|2027-01-01T10:00:00Z|44.42000,-103.82000'
  );

  expect(result.value).toMatchObject({
    positions: [{ name: 'Mira', lat: 44.42, lon: -103.82 }],
    objects: [{ name: 'Mira', coords: [{ lat: 44.42, lon: -103.82 }] }],
  });
});
