import { parseTypedReading } from './typed-reading';

function parseFields(fields) {
  return parseTypedReading({
    distance: '100',
    azimuth: '90',
    inclination: '',
    distanceUnit: 'm',
    ...fields,
  });
}

it.each([
  [{ distance: ' 850,5 m ' }, { distanceM: 850.5 }],
  [{ distance: '100', distanceUnit: 'yd' }, { distanceM: 91.44 }],
  [{ azimuth: '045°' }, { azimuthDeg: 45 }],
  [{ inclination: '−3,5' }, { inclinationDeg: -3.5 }],
  [{ inclination: ' ' }, { inclinationDeg: 0 }],
])('reads %o as %o', (fields, expected) => {
  expect(parseFields(fields).value).toMatchObject(expected);
});

it.each([
  ['distance', '', 'distance'],
  ['distance', '0', 'distance'],
  ['distance', '2 km', 'distance'],
  ['distance', '1m50', 'distance'],
  ['distance', '1,250', 'ambiguousDistance'],
  ['distance', '1.250', 'ambiguousDistance'],
  ['azimuth', '', 'azimuth'],
  ['azimuth', '1600', 'azimuth'],
  ['inclination', '91', 'inclination'],
])('refuses the %s "%s"', (field, text, errorName) => {
  expect(parseFields({ [field]: text }).error).toEqual({
    [field]: expect.objectContaining({
      textKey: `rangeFinder.typed.error.${errorName}`,
    }),
  });
});

it('states the maximum distance in the selected unit', () => {
  const { error } = parseFields({ distance: '60000', distanceUnit: 'yd' });

  expect(error.distance.values).toEqual({ limit: '54,680 yd' });
});
