import { describe, expect, it } from 'vitest';

import { buildLine, CAMP, CAMP_LINE } from '../../test/builders';
import { formatPositionText, formatShareText } from './format-share-text';
import { parseShareText } from './parse-share-text';
import { splitSmsParts } from './split-sms-parts';

const HUT = { ...CAMP, name: 'Hut', coords: [{ lat: -60.1, lon: -11.2 }] };
const RIDGE = buildLine(12, { name: 'Ridge walk' });
const LONG_LINE = buildLine(130);
const LONG_LINE_PARTS = splitSmsParts(formatShareText([LONG_LINE]));

const wrapText = (text, width) =>
  text.replace(new RegExp(`.{${width}}`, 'g'), '$&\r\n> ');

describe('text without its line breaks', () => {
  it.each([
    ['a space', ' '],
    ['nothing', ''],
    ['a Unicode line separator', '\u2028'],
  ])('gives each object if they became %s', (_, replacement) => {
    const text = formatShareText([CAMP, RIDGE, HUT]);

    expect(parseShareText(text.replaceAll('\n', replacement))).toMatchObject({
      objects: [CAMP, RIDGE, HUT],
      skippedLines: [],
    });
  });

  it('gives the position before a comment', () => {
    const position = { name: 'Al', at: '2027-01-01T10:00:00Z', lat: 1, lon: 2 };
    const text = formatPositionText(position, 5).replace('\n', ' ');

    expect(parseShareText(text).positions).toEqual([position]);
  });

  it('has its SMS parts joined', () => {
    const text = LONG_LINE_PARTS.join(' ').replaceAll('\n', ' ');

    expect(parseShareText(text).objects).toEqual([LONG_LINE]);
  });

  it.each([CAMP_LINE, 'T1|line|', '(1/2) #7f3a', '1,2 T1|area|'])(
    'is not split within the name %s',
    (name) => {
      const objects = [{ ...HUT, name }];

      expect(parseShareText(formatShareText(objects)).objects).toEqual(objects);
    }
  );
});

describe('text around a line', () => {
  it.each([
    [
      '[08/01/2027, 10:02:11] Alex:',
      `[08/01/2027, 10:02:11] Alex: ${CAMP_LINE}`,
    ],
    ['see you there', `${CAMP_LINE} see you there`],
  ])('is listed as the skipped text %s', (skippedText, text) => {
    expect(parseShareText(text)).toMatchObject({
      objects: [CAMP],
      skippedLines: [{ lineNumber: 1, text: skippedText }],
    });
  });

  it('does not hide the header of a part', () => {
    const text = LONG_LINE_PARTS.map((part) => `Alex: ${part}`).join('\n');

    expect(parseShareText(text).objects).toEqual([LONG_LINE]);
  });

  it.each([' W', ' west', ' °W', ' 5'])(
    'invalidates the line if it is "%s"',
    (suffix) => {
      expect(parseShareText(CAMP_LINE + suffix).objects).toEqual([]);
    }
  );

  it('leaves a line within a comment unread', () => {
    expect(parseShareText(`# ${CAMP_LINE}`).objects).toEqual([]);
  });
});

describe('text that a mail program wrapped', () => {
  // A vertex has 18 characters, so these widths break it at every offset.
  it.each(Array.from({ length: 18 }, (_, index) => 64 + index))(
    'is whole at a width of %i',
    (width) => {
      const text = wrapText(formatShareText([RIDGE, CAMP]), width);

      expect(parseShareText(text)).toMatchObject({
        objects: [RIDGE, CAMP],
        skippedLines: [],
      });
    }
  );

  it('is whole after a break within a name', () => {
    const text = formatShareText([RIDGE]).replace(' ', '\n');

    expect(parseShareText(text).objects).toEqual([RIDGE]);
  });

  it('takes no digits from an unrelated line', () => {
    expect(parseShareText(`${CAMP_LINE}\n112`).objects).toEqual([CAMP]);
  });

  it('takes no vertices from a part without a header', () => {
    const [first, , third] = LONG_LINE_PARTS.map((part) => part.split('\n')[1]);

    expect(parseShareText(`${first}\n${third}`).objects).toEqual([]);
  });
});
