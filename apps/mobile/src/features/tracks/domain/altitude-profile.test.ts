import { buildTrackPoint } from '../../../../test/support/track-fixtures';
import { buildAltitudeProfile } from './altitude-profile';

function buildPoints(altitudesM, segmentIndex = 0) {
  return altitudesM.map((alt, index) =>
    buildTrackPoint(index * 10, { alt, segmentIndex })
  );
}

it('counts no climb for GPS noise on level ground', () => {
  const profile = buildAltitudeProfile(buildPoints([100, 104, 97, 105, 96]));

  expect(profile).toMatchObject({ ascentM: 0, descentM: 0 });
});

it('sums a climb of small steps', () => {
  const altitudesM = Array.from({ length: 101 }, (_, index) => 100 + index);

  expect(buildAltitudeProfile(buildPoints(altitudesM)).ascentM).toBe(100);
});

it('counts no climb between two segments', () => {
  const points = [...buildPoints([100, 120], 0), ...buildPoints([900, 930], 1)];

  expect(buildAltitudeProfile(points).ascentM).toBe(50);
});

it('skips points without an altitude', () => {
  expect(buildAltitudeProfile(buildPoints([100, null, 120])).minAltitudeM).toBe(
    100
  );
});

it('keeps the summit when it reduces a long track', () => {
  const altitudesM = Array(10_000).fill(100).fill(180, 4321, 4322);

  const { samples } = buildAltitudeProfile(buildPoints(altitudesM));

  expect(samples.length).toBeLessThan(160);
  expect(samples).toContainEqual(expect.objectContaining({ altitudeM: 180 }));
});
