import { buildRouteGuidance } from './build-guidance';
import { getLegStart, listRemainingWaypoints } from './guidance';
import { synchronizeWithRoutes } from './synchronize-with-routes';

/** Each letter is one position. A lower-case letter is a moved waypoint. */
function buildRoute(names) {
  const waypoints = [...names].map((name) => ({
    name,
    lat: 0,
    lon: name.charCodeAt(0),
  }));
  return { id: 'route-id', name: 'Route', waypoints };
}

function applyEdit(oldNames, newNames, progress) {
  return synchronizeWithRoutes(
    { ...buildRouteGuidance(buildRoute(oldNames)), ...progress },
    new Map([['route-id', buildRoute(newNames)]])
  );
}

function joinRemainingNames(guidance) {
  return listRemainingWaypoints(guidance)
    .map(({ name }) => name)
    .join('');
}

describe('on ABCDE, from B to C', () => {
  it.each([
    ['removes a passed waypoint', 'BCDE', 'CDE'],
    ['removes the start of the leg', 'ACDE', 'CDE'],
    ['removes the target', 'ABDE', 'DE'],
    ['removes both ends of the leg', 'ADE', 'DE'],
    ['removes all up to the target', 'DE', 'DE'],
    ['removes all that remain', 'AB', 'B'],
    ['moves the start of the leg', 'AbCDE', 'CDE'],
    ['moves the target', 'ABcDE', 'cDE'],
    ['moves both ends of the leg', 'AbcDE', 'cDE'],
    ['moves the target and removes all before it', 'cDE', 'cDE'],
    ['inserts into the leg', 'ABXYCDE', 'XYCDE'],
    ['moves the start of the leg and inserts', 'AbXCDE', 'XCDE'],
    ['inserts before the leg', 'AXBCDE', 'CDE'],
    ['appends the first waypoint', 'ABCDEA', 'CDEA'],
    ['swaps the passed waypoints', 'BACDE', 'CDE'],
    ['swaps the ends of the leg', 'ACBDE', 'CBDE'],
    ['swaps the target with a later waypoint', 'ABDCE', 'DCE'],
    ['reorders a passed waypoint to the end', 'BCDEA', 'CDEA'],
    ['reverses the order', 'EDCBA', 'BA'],
    ['reverses the order and appends', 'EDCBAX', 'BAX'],
    ['reverses the order and removes', 'CBA', 'BA'],
  ])('follows an edit that %s', (_edit, newNames, expected) => {
    const guidance = applyEdit('ABCDE', newNames, { targetIndex: 2 });

    expect(joinRemainingNames(guidance)).toBe(expected);
  });

  it('keeps the leg when the passed waypoints are removed', () => {
    const origin = { lat: 1, lon: 1 };

    const guidance = applyEdit('ABCDE', 'CDE', { targetIndex: 2, origin });

    expect(getLegStart(guidance).lon).toBe('B'.charCodeAt(0));
  });
});

describe('on ABCDE, back from D to C', () => {
  it.each([
    ['removes both ends of the leg', 'ABE', 'BA'],
    ['inserts into the leg', 'ABCXDE', 'XCBA'],
    ['reverses the order', 'EDCBA', 'CBA'],
  ])('follows an edit that %s', (_edit, newNames, expected) => {
    const progress = { targetIndex: 2, direction: -1 };

    const guidance = applyEdit('ABCDE', newNames, progress);

    expect(joinRemainingNames(guidance)).toBe(expected);
  });
});

describe('on the last leg of the loop ABCA', () => {
  it.each([
    ['moves the finish', 'ABCa', 'a'],
    ['moves the start of the leg', 'ABcA', 'A'],
    ['inserts before the start', 'XYABCA', 'A'],
    ['inserts into the leg', 'ABCXYZA', 'XYZA'],
  ])('follows an edit that %s', (_edit, newNames, expected) => {
    const guidance = applyEdit('ABCA', newNames, { targetIndex: 3 });

    expect(joinRemainingNames(guidance)).toBe(expected);
  });
});

describe('on ABCBA, returning from C to B', () => {
  it.each([
    ['removes the target', 'ABCA', 'A'],
    ['moves the target', 'ABCbA', 'bA'],
    ['removes the way out', 'CBA', 'BA'],
  ])('follows an edit that %s', (_edit, newNames, expected) => {
    const guidance = applyEdit('ABCBA', newNames, { targetIndex: 3 });

    expect(joinRemainingNames(guidance)).toBe(expected);
  });
});

it.each(['CBA', 'XABC'])(
  'starts %s from its first waypoint if none of ABC was passed',
  (newNames) => {
    const guidance = applyEdit('ABC', newNames, { targetIndex: 0 });

    expect(joinRemainingNames(guidance)).toBe(newNames);
  }
);
