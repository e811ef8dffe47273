import { isFixFresh } from './fix';

it.each([
  [30, true],
  [31, false],
  [-10, true],
  [-3600, false],
])('with an age of %d s, isFixFresh is %s', (ageSec, expected) => {
  expect(isFixFresh({ timeMs: 0 }, ageSec * 1000)).toBe(expected);
});
