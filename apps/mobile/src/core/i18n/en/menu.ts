export const menu = {
  'menu.title': 'Menu',
};
