import { expect } from 'vitest';

/** Replaces each number in `records` by a matcher with that field's `tolerance`. */
export function matchWithinTolerance(records, tolerance) {
  return records.map((record) =>
    Object.fromEntries(
      Object.entries(record).map(([field, value]) => [
        field,
        typeof value === 'number'
          ? expect.closeTo(value, -Math.log10(2 * tolerance[field]))
          : value,
      ])
    )
  );
}
