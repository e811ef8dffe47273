import { createFixTimeConverter } from './fix-time-converter';

const START_MS = Date.parse('2027-01-01T10:00:00Z');

let nowMs;
let converter;

beforeEach(() => {
  nowMs = START_MS;
  let offsetMs = 0;
  converter = createFixTimeConverter(
    { now: () => nowMs },
    {
      getOffsetMs: () => offsetMs,
      setOffsetMs: async (value) => {
        offsetMs = value;
      },
    }
  );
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

  it('exclude a cached first fix on a clock that is behind', () => {
    expect(deliverLiveFixes([-6600, -7200])).toEqual([0]);
  });

  it('keep the age of a cached fix that is repeated', () => {
    expect(deliverLiveFixes([600, 601, 602, 603]).at(-1)).toBe(603);
  });

  it('keep their age in a burst after a blocked thread', () => {
    expect(deliverLiveFixes([60, 59, 58, 57, 56], 0).at(-1)).toBe(56);
  });

  it('keep their age in a stream that falls behind', () => {
    const lagsSec = Array.from({ length: 161 }, (_, index) => index / 4);

    expect(deliverLiveFixes([...lagsSec, 40, 40, 40, 40]).at(-1)).toBe(40);
  });

  it('keep their age in a stream that catches up slowly', () => {
    const lagsSec = Array.from({ length: 9 }, (_, index) => 60 - index / 4);
    deliverLiveFixes([0]);
    nowMs += 60_000;

    expect(deliverLiveFixes(lagsSec).at(-1)).toBe(58);
  });

  it('keep the age of two cached fixes that are equally old', () => {
    expect(deliverLiveFixes([600, 600], 900)).toEqual([600, 600]);
  });

  it('become current after a GNSS week rollover', () => {
    expect(deliverLiveFixes(Array(4).fill(7168 * 86_400)).at(-1)).toBe(0);
  });

  it('follow a correction of the clock', () => {
    deliverLiveFixes([300, 300, 300, 300]);

    expect(deliverLiveFixes([0, 0], 20)).toEqual([0, 0]);
  });

  it('become current after a network fix that a clock ahead has dated', () => {
    expect(deliverLiveFixes([0, 300, 300, 300, 300]).at(-1)).toBe(0);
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

  it('follow the correction of a clock that was behind', () => {
    deliverDeferredFixes([-3600, -3600, -3600, -3600]);

    expect(deliverDeferredFixes([0, 0, 0, 0]).at(-1)).toBe(0);
  });

  it('are kept under a varying delay on a clock that is behind', () => {
    expect(deliverDeferredFixes([-300, -295, -299, -292], 60)).toHaveLength(3);
  });

  it('keep their age when one delay equals the offset', () => {
    deliverDeferredFixes([-300, -300]);

    expect(deliverDeferredFixes([0], 400)).toEqual([300]);
  });
});
