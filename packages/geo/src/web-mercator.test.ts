import { expect, it } from 'vitest';

import { fitCameraToBounds } from './web-mercator';

it('fits a camera to bounds across the antimeridian', () => {
  const camera = fitCameraToBounds(
    { n: 1, s: -1, w: 170, e: -145 },
    { width: 256, height: 512 }
  );

  expect(camera).toEqual({
    center: { lat: expect.closeTo(0), lon: expect.closeTo(-167.5) },
    zoom: 3,
  });
});
