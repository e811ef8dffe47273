import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { objectArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildLine, buildVertices, CAMP, CAMP_LINE } from '../../test/builders';
import { formatShareText } from './format-share-text';
import { parseShareText } from './parse-share-text';
import { splitSmsParts } from './split-sms-parts';

const splitObjects = (objects) => splitSmsParts(formatShareText(objects));
const parseParts = (...parts) => parseShareText(parts.join('\n'));
const removeTag = (part) => part.replace(/ #\w{4}/, '');

const LINE = buildLine(130);
const [FIRST, SECOND, THIRD] = splitObjects([LINE]);
const OTHER_PARTS = splitObjects([{ ...LINE, coords: buildVertices(130, 40) }]);

describe('splitSmsParts', () => {
  it('leaves 1,000 characters whole and unnumbered', () => {
    expect(splitSmsParts('x'.repeat(1000))).toEqual(['x'.repeat(1000)]);
  });

  it('starts a part with its number and the tag', () => {
    expect(SECOND).toMatch(/^\(2\/3\) #[0-9a-f]{4}\n/);
  });

  it('splits between lines', () => {
    const [firstPart] = splitObjects(Array(40).fill(CAMP));

    expect(firstPart.endsWith(CAMP_LINE)).toBe(true);
  });

  it('splits a longer line after a semicolon', () => {
    expect(FIRST).toMatch(/\d;$/);
  });

  it('keeps every part within 1,000 characters', () => {
    fc.assert(
      fc.property(fc.array(objectArbitrary), (objects) => {
        const lengths = splitObjects(objects).map((part) => part.length);
        expect(Math.max(...lengths)).toBeLessThanOrEqual(1000);
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('parsing SMS parts', () => {
  it('returns the objects for any number and order of parts', () => {
    const messageArbitrary = fc
      .array(objectArbitrary, { maxLength: 25, size: 'max' })
      .chain((objects) => {
        const parts = splitObjects(objects);
        const shuffled = fc.shuffledSubarray(parts, {
          minLength: parts.length,
        });
        return fc.tuple(fc.constant(objects), shuffled);
      });

    fc.assert(
      fc.property(messageArbitrary, ([objects, parts]) => {
        expect(parseParts(...parts)).toEqual({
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
    ['without tags', [THIRD, FIRST, SECOND].map(removeTag)],
    ['of which one lacks its tag', [FIRST, removeTag(SECOND), THIRD]],
    ['of which one is repeated', [FIRST, SECOND, SECOND, THIRD]],
    ['without a line break between them', [THIRD + FIRST + SECOND]],
    [
      'with headers on the first line',
      [FIRST, SECOND, THIRD].map((part) => part.replace('\n', ' ')),
    ],
    ['with other text between them', [FIRST, 'Alex, 10:32', SECOND, THIRD]],
  ])('joins parts %s', (_, parts) => {
    expect(parseParts(...parts)).toMatchObject({
      objects: [LINE],
      missingParts: [],
    });
  });

  it('names the missing parts', () => {
    expect(parseParts(SECOND).missingParts).toEqual([1, 3]);
  });

  it('reads the whole lines of an incomplete message', () => {
    const [, secondPart] = splitObjects(Array(30).fill(CAMP));

    expect(parseParts(secondPart).objects).toEqual(Array(4).fill(CAMP));
  });

  it.each([
    ['the last part is missing', [FIRST, SECOND]],
    ['the middle part is missing', [FIRST, THIRD]],
    ['a part lost its end', [FIRST.slice(0, -19), SECOND, THIRD]],
    ['a part is from another message', [FIRST, OTHER_PARTS[1], THIRD]],
    [
      'an untagged part is from another message',
      [FIRST, removeTag(OTHER_PARTS[1]), THIRD],
    ],
    [
      'two untagged messages are mixed',
      [FIRST, SECOND, THIRD, ...OTHER_PARTS].map(removeTag),
    ],
  ])('imports nothing of a line if %s', (_, parts) => {
    expect(parseParts(...parts).objects).toEqual([]);
  });
});
