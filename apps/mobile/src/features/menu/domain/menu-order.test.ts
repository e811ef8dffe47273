import { sortMenuItems } from './menu-order';

function sortIds(ids, savedOrder) {
  const items = ids.map((id) => ({ id }));
  return sortMenuItems(items, savedOrder).map(({ id }) => id);
}

it('uses the default order when none is saved', () => {
  expect(sortIds(['settings', 'group', 'objects'], [])).toEqual([
    'objects',
    'group',
    'settings',
  ]);
});

it('ignores unknown and repeated saved ids', () => {
  expect(
    sortIds(['objects', 'group'], ['weather', 'group', 'objects', 'group'])
  ).toEqual(['group', 'objects']);
});

it('appends the items that the saved order omits', () => {
  expect(sortIds(['weather', 'objects', 'settings'], ['settings'])).toEqual([
    'settings',
    'objects',
    'weather',
  ]);
});
