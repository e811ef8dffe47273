import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { objectArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildLine, buildVertices, CAMP, CAMP_LINE } from '../../test/builders';
import { formatCheckedShareText, formatShareText } from './format-share-text';
import { parseShareText } from './parse-share-text';
import { splitSmsParts } from './split-sms-parts';

const VERTEX_LENGTH = '59.00000,10.00000;'.length;
const RIDGE = buildLine(5, { name: 'Blåbær' });
const RIDGE_TEXT = formatCheckedShareText([RIDGE]);

const buildDegreesArbitrary = (limitDeg) =>
  fc.oneof(
    fc
      .integer({ min: -limitDeg * 1e7, max: limitDeg * 1e7 })
      .map((value) => value / 1e7),
    fc.constantFrom(
      -0,
      -0.000004,
      0.000005,
      limitDeg - 1e-6,
      limitDeg,
      -limitDeg
    )
  );

/** Unrounded vertices, of which the first is repeated and closes the ring. */
const closedAreaArbitrary = fc
  .array(
    fc.record({
      lat: buildDegreesArbitrary(90),
      lon: buildDegreesArbitrary(180),
    }),
    { minLength: 1, maxLength: 70, size: 'max' }
  )
  .map((vertices) => ({
    ...RIDGE,
    kind: 'area',
    coords: [vertices[0], ...vertices, vertices[0]],
  }));

const storedObjectsArbitrary = fc.array(
  fc.oneof(
    closedAreaArbitrary,
    fc.constantFrom(CAMP, { ...CAMP, symbol: 'emergency', coords: [] })
  ),
  { minLength: 2, maxLength: 4 }
);

const splitObjects = (objects) =>
  splitSmsParts(formatCheckedShareText(objects));
const parseParts = (parts) => parseShareText(parts.join('\n'));

describe('the checksum comment', () => {
  it('precedes a line', () => {
    expect(formatCheckedShareText([buildLine(2)]).split('\n')).toEqual([
      '# check a8de',
      'T1|line|Ridge|pin|59.00000,10.00000;59.00100,10.50000',
    ]);
  });

  it('is not written for a point', () => {
    expect(formatCheckedShareText([CAMP])).toBe(CAMP_LINE);
  });

  it('stays in the SMS part of its line', () => {
    const [, secondPart] = splitObjects([CAMP, buildLine(130)]);

    expect(secondPart).toMatch(/^\(2\/4\) #\w{4}\n# check \w{4}\nT1\|line/);
  });

  it('accepts any objects in any number of parts', () => {
    fc.assert(
      fc.property(fc.array(objectArbitrary), (objects) => {
        expect(parseParts(splitObjects(objects))).toEqual({
          objects,
          positions: [],
          skippedLines: [],
          missingParts: [],
        });
      }),
      PROPERTY_OPTIONS
    );
  });

  it.each([
    ['no change', (text) => text],
    ['wrapped lines', (text) => text.replace(/.{72}/g, '$&\n')],
    ['quoted lines', (text) => text.replace(/^/gm, '> ')],
    ['no line breaks', (text) => text.replaceAll('\n', '')],
    ['spaces for line breaks', (text) => text.replaceAll('\n', ' ')],
    ['a replaced # and separator', (text) => text.replace(/[#|]/g, '?')],
    ['# as the separator', (text) => text.replaceAll('|', '#')],
  ])('rejects no stored object in a message with %s', (_, transformText) => {
    fc.assert(
      fc.property(storedObjectsArbitrary, (objects) => {
        expect(parseParts(splitObjects(objects).map(transformText))).toEqual({
          objects: objects.map(({ kind }) => expect.objectContaining({ kind })),
          positions: [],
          skippedLines: [],
          missingParts: [],
        });
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 }
    );
  });

  it.each([
    ['a point', CAMP_LINE],
    ['a position', 'T1|position|Alex|2027-01-01T10:00:00Z|59.91273,10.74609'],
  ])('does not apply to %s', (_, line) => {
    expect(parseShareText(`# check 0000\n${line}`).skippedLines).toEqual([]);
  });

  it.each([
    ['a transliterated name', RIDGE_TEXT.replace('Blåbær', 'Blabaer')],
    [
      'upper case and no line break',
      RIDGE_TEXT.toUpperCase().replace('\n', ''),
    ],
  ])('accepts a line with %s', (_, text) => {
    expect(parseShareText(text).objects).toMatchObject([
      { coords: RIDGE.coords },
    ]);
  });

  it.each([
    ['its last vertex', RIDGE_TEXT.slice(0, -VERTEX_LENGTH)],
    ['a vertex in the middle', RIDGE_TEXT.replace('59.00200,10.00000;', '')],
    ['a digit', RIDGE_TEXT.replace('59.00200', '9.00200')],
    [
      'its line break and last vertex',
      RIDGE_TEXT.replace('\n', ' ').slice(0, -VERTEX_LENGTH),
    ],
  ])('rejects a line that lost %s', (_, text) => {
    expect(parseShareText(text)).toMatchObject({
      objects: [],
      skippedLines: [{ reason: 'checksum-mismatch' }],
    });
  });

  it('rejects a line that is truncated at any index', () => {
    const truncatedTexts = [...RIDGE_TEXT].map((_, index) =>
      RIDGE_TEXT.slice(0, index)
    );

    expect(
      truncatedTexts.flatMap((text) => parseShareText(text).objects)
    ).toEqual([]);
  });

  it('rejects a line whose first part is truncated after a semicolon', () => {
    const [first, ...others] = splitObjects([buildLine(130)]);

    const { objects } = parseParts([first.slice(0, -VERTEX_LENGTH), ...others]);

    expect(objects).toEqual([]);
  });

  it('rejects a line that joins untagged parts of two messages', () => {
    const [first, , third] = splitObjects([buildLine(130)]);
    const [, otherSecond] = splitObjects([
      buildLine(130, { coords: buildVertices(130, 40) }),
    ]);

    const { objects } = parseParts(
      [first, otherSecond, third].map((part) => part.replace(/ #\w{4}/, ''))
    );

    expect(objects).toEqual([]);
  });
});

describe('the tag of SMS parts', () => {
  const objects = Array(30).fill({ ...CAMP, name: 'Café' });
  const [first, second] = splitSmsParts(formatShareText(objects));
  const transliteratedParts = [first.replaceAll('é', 'e'), second];

  it.each([
    ['another separator', [first.replaceAll('|', '@'), second]],
    ['other text between the parts', [first, 'Alex, 10:32', second]],
    ['a missing part', [first]],
  ])('reports no mismatch for %s', (_, parts) => {
    expect(parseParts(parts).hasTagMismatch).toBeUndefined();
  });

  it.each([
    ['a lost line', [first.replace(/\n.*$/, ''), second]],
    ['a changed digit', [first.replace('59.9', '58.9'), second]],
    ['a transliterated name', transliteratedParts],
  ])('reports a mismatch for %s', (_, parts) => {
    expect(parseParts(parts).hasTagMismatch).toBe(true);
  });

  it('rejects no line because of a mismatch', () => {
    expect(parseParts(transliteratedParts).objects).toHaveLength(30);
  });
});
