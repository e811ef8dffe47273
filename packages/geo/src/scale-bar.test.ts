import { expect, it } from 'vitest';

import { calculateScaleBar } from './scale-bar';

// One dp is 2.386 m.
const CAMERA = { center: { lat: 60, lon: 10 }, zoom: 15 };

it.each([
  ['metric', '200 m', 83.8],
  ['imperial', '500 ft', 63.9],
  ['nautical', '0.1 NM', 77.6],
])('fits a %s bar of %s into 100 dp', (units, label, widthDp) => {
  const scaleBar = calculateScaleBar(CAMERA, { maxWidthDp: 100, units });

  expect(scaleBar).toEqual({ label, widthDp: expect.closeTo(widthDp, 1) });
});
