import { nameSchema } from '@northing/protocol';
import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

const SYNTAX_TOKENS = [
  '|',
  ';',
  ',',
  '#',
  '(1/2)',
  '> ',
  'T1',
  '<b>',
  '&amp;',
  '"',
  ']]>',
];

const textUnitArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...SYNTAX_TOKENS, 'a', '7', ' ')
);

export const nameArbitrary = fc
  .string({ unit: textUnitArbitrary, maxLength: 20 })
  .map((text) => text.trim())
  .filter((text) => nameSchema.safeParse(text).success);

const buildDegreesArbitrary = (limitDeg) =>
  fc
    .integer({ min: -limitDeg * 1e5, max: limitDeg * 1e5 })
    .map((value) => value / 1e5);

export const positionFields = {
  lat: buildDegreesArbitrary(90),
  lon: buildDegreesArbitrary(180),
};

function buildObjectArbitrary(kind, minLength, maxLength) {
  return fc.record({
    kind: fc.constant(kind),
    name: nameArbitrary,
    symbol: fc.constantFrom('pin', 'Flag, Blue', 'SFGPUCI----'),
    coords: fc.uniqueArray(fc.record(positionFields), {
      minLength,
      maxLength,
      size: 'max',
      selector: ({ lat }) => lat,
    }),
  });
}

export const objectArbitrary = fc.oneof(
  buildObjectArbitrary('point', 1, 1),
  buildObjectArbitrary('line', 2, 160),
  buildObjectArbitrary('area', 3, 20)
);
