import {
  isBetterEstimate,
  isBetterThanManualPosition,
} from './position-estimate';

const ESTIMATE = {
  position: { lat: 60, lon: 10 },
  timeMs: 1000,
  accuracyM: 50,
  isCurrent: true,
};

/** 1,112 m north of `ESTIMATE`, and later. */
const CANDIDATE = {
  ...ESTIMATE,
  position: { lat: 60.01, lon: 10 },
  timeMs: 2000,
};

it.each([
  [{ accuracyM: 50 }, { accuracyM: 60 }, true],
  [{ accuracyM: 1000 }, { accuracyM: 2000 }, true],
  [{ accuracyM: 1000 }, { accuracyM: 1500 }, false],
  [{ accuracyM: 100 }, { accuracyM: 100 }, true],
  [{ accuracyM: 1000 }, { isCurrent: false }, true],
  [{ accuracyM: 3000 }, { isCurrent: false }, false],
  [{ isCurrent: false }, { accuracyM: 2000 }, false],
  [{ isCurrent: false }, { isCurrent: false }, true],
  [{ isCurrent: false, timeMs: 0 }, { isCurrent: false }, false],
])(
  'rates %j against the estimate %j as %s',
  (candidate, estimate, expected) => {
    expect(
      isBetterEstimate(
        { ...CANDIDATE, ...candidate },
        { ...ESTIMATE, ...estimate }
      )
    ).toBe(expected);
  }
);

it.each([
  [{ accuracyM: 50 }, true],
  [{ accuracyM: 1000 }, true],
  [{ accuracyM: 3000 }, false],
  [{ isCurrent: false }, false],
])('rates %j against a manual position as %s', (candidate, expected) => {
  expect(
    isBetterThanManualPosition(
      { ...CANDIDATE, ...candidate },
      ESTIMATE.position
    )
  ).toBe(expected);
});
