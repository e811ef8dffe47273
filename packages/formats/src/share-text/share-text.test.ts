import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { objectArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { CAMP, CAMP_LINE } from '../../test/builders';
import { formatPositionText, formatShareText } from './format-share-text';
import { parseShareText } from './parse-share-text';

describe('formatShareText', () => {
  it('writes one line for each object', () => {
    expect(formatShareText([CAMP, CAMP])).toBe(`${CAMP_LINE}\n${CAMP_LINE}`);
  });

  it.each([
    [{ lat: 47.7, lon: 9.05 }, '47.70000,9.05000'],
    [{ lat: -1e-7, lon: -179.999999 }, '0.00000,-180.00000'],
  ])('writes %o with five decimals', (position, expected) => {
    expect(formatShareText([{ ...CAMP, coords: [position] }])).toBe(
      `T1|point|Camp|flag|${expected}`
    );
  });

  it('keeps a line break in a name from starting a line', () => {
    expect(formatShareText([{ ...CAMP, name: 'A\r\nB' }])).toContain('|A B|');
  });

  it('removes a separator from a symbol', () => {
    expect(formatShareText([{ ...CAMP, symbol: 'a|b' }])).toContain('|a b|');
  });
});

describe('parseShareText', () => {
  it.each([
    ['a byte order mark', `\uFEFF${CAMP_LINE}`],
    ['CRLF and blank lines', `\r\n\r\n${CAMP_LINE}\r\n`],
    ['quoting', `> > ${CAMP_LINE}`],
    ['spaces', '  T1 | point | Camp | flag | 59.91273, 10.74609\u00A0'],
    ['direction marks', `\u200E${CAMP_LINE}\u202C`],
    ['another letter case', 't1|POINT|Camp|flag|59.91273,10.74609'],
    ['a final full stop', `${CAMP_LINE}.`],
    ['a trailing separator', `${CAMP_LINE}|`],
    ['a full-width kind', CAMP_LINE.replace('point', 'ｐｏｉｎｔ')],
    ['a comment', `# from Alex\n${CAMP_LINE}`],
    ['@ as the separator', 'T1@point@Camp@flag@59.91273,10.74609'],
    ['ö as the separator', CAMP_LINE.replaceAll('|', 'ö')],
    ['a space as the separator', CAMP_LINE.replaceAll('|', ' ')],
  ])('reads a line with %s', (_, text) => {
    expect(parseShareText(text)).toEqual({
      objects: [CAMP],
      positions: [],
      skippedLines: [],
      missingParts: [],
    });
  });

  it.each([
    ['See you there', 'unrecognized'],
    ['T1-point-Camp-flag--59.91273,10.74609', 'unrecognized'],
    ['T1|point|Camp|59.9,10.7', 'missing-field'],
    ['T1|circle|Camp|flag|59.9,10.7', 'unknown-kind'],
    ['T1|point| |flag|59.9,10.7', 'missing-name'],
    ['T1|point|Camp|flag|north,east', 'invalid-coordinate'],
    ['T1|point|Camp|flag|59,9,10,7', 'invalid-coordinate'],
    ['T1|point|Camp|flag|91.00000,10.00000', 'out-of-range'],
    ['T1|point|Camp|flag|1,1;2,2', 'wrong-vertex-count'],
    ['T1|line|Camp|flag|1,1', 'wrong-vertex-count'],
    ['T1|area|Camp|flag|1,1;2,2', 'wrong-vertex-count'],
    ['T1|point|Camp|flag|59.91273,10.746', 'cut-off'],
    ['T1|line|Camp|flag|1.00000,1.00000;2.00000,2.00000;', 'cut-off'],
    ['T1|line|Camp|flag|1.00000,1.00000;2.00000,2.00000;3.00000', 'cut-off'],
    ['T1|position|Alex|yesterday|59.9,10.7', 'invalid-time'],
  ])('skips %s as %s', (text, reason) => {
    expect(parseShareText(`${CAMP_LINE}\n${text}`)).toMatchObject({
      objects: [CAMP],
      skippedLines: [{ lineNumber: 2, text, reason }],
    });
  });

  it('reads a typographic minus sign', () => {
    const { objects } = parseShareText(
      'T1|point|Camp|flag|\u221233.9,\u201370.7'
    );

    expect(objects[0].coords).toEqual([{ lat: -33.9, lon: -70.7 }]);
  });

  it('shortens and flags a name over 40 characters', () => {
    const { objects } = parseShareText(`T1|point|${'n'.repeat(41)}|flag|1,1`);

    expect(objects).toMatchObject([
      { name: 'n'.repeat(40), isNameShortened: true },
    ]);
  });

  it('reads an emergency without a position', () => {
    const emergency = { ...CAMP, symbol: 'emergency', coords: [] };

    expect(parseShareText(formatShareText([emergency])).objects).toEqual([
      emergency,
    ]);
  });

  it.each([
    '59.91273, 10.74609',
    'Meet here https://maps.google.com/?q=59.91273,10.74609',
    '59.91273, 10.74609\nhttps://maps.app.goo.gl/Ab12',
  ])('reads %s as a point', (text) => {
    expect(parseShareText(text).objects).toMatchObject([
      { kind: 'point', coords: CAMP.coords },
    ]);
  });

  it('reads a point from each map link', () => {
    const { objects } = parseShareText('Car geo:59.9,10.7 and hut geo:60,11');

    expect(objects.map(({ coords }) => coords[0].lat)).toEqual([59.9, 60]);
  });

  it('skips a short link as link-without-coordinate', () => {
    expect(
      parseShareText('https://maps.app.goo.gl/Ab12').skippedLines
    ).toMatchObject([{ reason: 'link-without-coordinate' }]);
  });

  it('returns the objects that were formatted', () => {
    fc.assert(
      fc.property(fc.array(objectArbitrary), (objects) => {
        expect(parseShareText(formatShareText(objects)).objects).toEqual(
          objects
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  it('does not throw for arbitrary text', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.constantFrom(
        'T1|',
        'point|',
        'position|',
        '\n',
        '(1/2)',
        '(2/2) #7f3a',
        '1.00000,',
        '2.00000',
        ';'
      )
    );

    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        expect(() => parseShareText(text)).not.toThrow();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 }
    );
  });
});

describe('a position message', () => {
  const position = {
    name: 'Alex',
    at: '2027-01-01T10:00:00Z',
    ...CAMP.coords[0],
  };

  it('has a comment for a person without the app', () => {
    expect(formatPositionText(position, 4.2).split('\n')).toEqual([
      'T1|position|Alex|2027-01-01T10:00:00Z|59.91273,10.74609',
      '# 59.91273, 10.74609 (+/-5 m) https://maps.google.com/?q=59.91273,10.74609',
    ]);
  });

  it('is read as a position and not as an object', () => {
    expect(parseShareText(formatPositionText(position, null))).toMatchObject({
      objects: [],
      positions: [position],
      skippedLines: [],
    });
  });
});
