import { expect, it } from 'vitest';

import { getInitials } from './initials';

it.each([
  ['Alex van Kim', 'AK'],
  ['mira', 'MI'],
  ['🐕 Unit', '🐕U'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
