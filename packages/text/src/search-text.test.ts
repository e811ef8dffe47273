import { expect, it } from 'vitest';

import {
  filterBySearchText,
  normalizeSearchText,
  sortByNameMatch,
} from './search-text';

function countMatches(name, text) {
  const entries = [{ searchText: normalizeSearchText(name) }];
  return filterBySearchText(entries, text).length;
}

it.each([
  ['Alex Kim', ' KIM al '],
  ['José Núñez', 'nunez'],
  ['Bjørn', 'bjorn'],
  ['Łukasz', 'lukasz'],
  ['Weiß', 'weiss'],
  ['Οδυσσέας', 'ΟΔΥΣ'],
  ["O'Neil", 'o’neil'],
  ['李小龙', '小龙'],
])('finds %s by %j', (name, text) => {
  expect(countMatches(name, text)).toBe(1);
});

it('requires every word', () => {
  expect(countMatches('Alex Kim', 'alex berg')).toBe(0);
});

it('sorts the entry with the most words of a name first', () => {
  const [ada, berg, kim] = ['ada', 'alex berg', 'kim, alex'].map(
    (searchText) => ({ searchText })
  );

  const entries = sortByNameMatch([ada, berg, kim], 'Alex Kim');

  expect(entries).toEqual([kim, berg, ada]);
});
