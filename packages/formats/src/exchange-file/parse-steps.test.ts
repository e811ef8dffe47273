import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildContent, CAMP } from '../../test/builders';
import { formatExchangeFile } from './format-exchange-file';
import { parseExchangeFileInSteps } from './parse-exchange-file';

const POINT = { ...CAMP, note: '', colour: null, createdAt: null };

describe.each(['gpx', 'kml', 'geojson'])(
  'the progress of a %s file',
  (format) => {
    const content = buildContent({ objects: Array(2000).fill(POINT) });
    const { fileName, text } = formatExchangeFile(content, format);
    const fractions = [
      ...parseExchangeFileInSteps({ fileName, bytes: strToU8(text) }),
    ];

    it('increases at every step', () => {
      expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
    });

    it('starts below a quarter', () => {
      expect(fractions[0]).toBeLessThan(0.25);
    });

    it('stays below 1 until the last step', () => {
      expect(fractions.at(-2)).toBeLessThan(1);
    });
  }
);
