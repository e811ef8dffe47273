import { sortMenuItems } from './menu-order';

function sortIds(ids, savedOrder) {
  const items = ids.map((id) => ({ id }));
  return sortMenuItems(items, savedOrder).map(({ id }) => id);
}

it('keeps the given order when none is saved', () => {
  expect(sortIds(['settings', 'group', 'objects'], [])).toEqual([
    'settings',
    'group',
    'objects',
  ]);
});

it('ignores unknown and repeated saved ids', () => {
  expect(
    sortIds(['objects', 'group'], ['weather', 'group', 'objects', 'group'])
  ).toEqual(['group', 'objects']);
});

it('appends the items that the saved order omits', () => {
  expect(sortIds(['objects', 'weather', 'settings'], ['settings'])).toEqual([
    'settings',
    'objects',
    'weather',
  ]);
});
