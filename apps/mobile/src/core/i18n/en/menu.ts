export const menu = {
  'menu.title': 'Menu',
  'menu.order.title': 'Menu order',
  'menu.order.hint': 'Drag the handles to put what you use most first.',
  'menu.order.item': '{title}, {position} of {count}',
  'menu.order.moveUp': 'Move up',
  'menu.order.moveDown': 'Move down',
  'menu.order.reset': 'Reset the order',
  'menu.order.wasReset': 'The menu is back in its original order.',
};
