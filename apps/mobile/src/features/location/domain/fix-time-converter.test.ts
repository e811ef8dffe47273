import { createFixTimeConverter } from './fix-time-converter';

const START_MS = Date.parse('2027-01-01T10:00:00Z');

let nowMs;
let converter;

beforeEach(() => {
  nowMs = START_MS;
  converter = createFixTimeConverter({ now: () => nowMs });
});

/** Delivers a fix for each lag, and returns the converted ages in seconds. */
function deliverFixes(convertFixes, lagsSec, intervalSec = 1) {
  return lagsSec.flatMap((lagSec) => {
    nowMs += intervalSec * 1000;
    const fixes = convertFixes([{ timeMs: nowMs - lagSec * 1000 }]);
    return fixes.map(({ timeMs }) => (nowMs - timeMs) / 1000);
  });
}

describe('live fixes', () => {
  const deliverLiveFixes = (...args) =>
    deliverFixes(converter.convertLiveFixes, ...args);

  it('keep their time while the clock is right', () => {
    expect(deliverLiveFixes([2, 2, 2, 2, 2])).toEqual([2, 2, 2, 2, 2]);
  });

  it('become current after 3 s on a clock that is ahead', () => {
    expect(deliverLiveFixes([300, 300, 300, 300])).toEqual([300, 300, 300, 0]);
  });

  it('are dropped for 3 s on a clock that is behind', () => {
    expect(deliverLiveFixes([-7200, -7200, -7200, -7200])).toEqual([0]);
  });

  it('keep the age of a cached fix that is repeated', () => {
    expect(deliverLiveFixes([600, 601, 602, 603]).at(-1)).toBe(603);
  });

  it('keep their age in a burst after a blocked thread', () => {
    expect(deliverLiveFixes([60, 59, 58, 57, 56], 0).at(-1)).toBe(56);
  });

  it('follow a correction of the clock', () => {
    deliverLiveFixes([300, 300, 300, 300]);

    expect(deliverLiveFixes([0, 0, 0, 0])).toEqual([0]);
  });

  it('set the offset between the deliveries of delayed fixes', () => {
    deliverLiveFixes([300, 300]);
    deliverFixes(converter.convertDeferredFixes, [320]);

    expect(deliverLiveFixes([300])).toEqual([0]);
  });
});

describe('deferred fixes', () => {
  const deliverDeferredFixes = (...args) =>
    deliverFixes(converter.convertDeferredFixes, ...args);

  it('keep their age under a constant delay', () => {
    expect(deliverDeferredFixes([90, 90, 90, 90, 90]).at(-1)).toBe(90);
  });

  it('use the offset of live fixes', () => {
    deliverFixes(converter.convertLiveFixes, [-300, -300, -300, -300]);

    expect(deliverDeferredFixes([-240])).toEqual([60]);
  });

  it('become current on a clock that is behind', () => {
    expect(deliverDeferredFixes([-300, -300, -300, -300])).toEqual([0]);
  });
});
