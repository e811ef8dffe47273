export const commonTexts = {
  'common.copied': 'Copied',
  'common.loadFailed': 'Could not load this',
  'fatalError.browserMessage':
    'What you saved is kept. The console needs a current browser with WebGL turned on.',

  'serverError.unreachable': 'Cannot reach the server. Check your connection.',
  'serverError.subscription-expired': 'This group’s subscription has ended.',
  'serverError.invalid-request':
    'The server did not accept this. Reload the page and try again.',

  'signIn.title': 'Sign in to Northing',
  'signIn.message':
    'Plan on the map, follow your team live and replay the day.',
  'signIn.signedInAs': 'Signed in as {email}',

  'sidebar.team': 'Team',
  'sidebar.objects': 'Objects',
  'sidebar.maps': 'Maps',
  'sidebar.collapse': 'Hide the list',
  'sidebar.expand': 'Show the list',

  'shortcuts.title': 'Keyboard shortcuts',
  'shortcuts.search': 'Search',
  'shortcuts.draw': 'New point, line, area or route',
  'shortcuts.move': 'Move the map',
  'shortcuts.addVertex': 'Add a point at the crosshair',
  'shortcuts.finish': 'Finish drawing',
  'shortcuts.save': 'Save',
  'shortcuts.undo': 'Undo',
  'shortcuts.redo': 'Redo a change of shape',
  'shortcuts.delete': 'Delete the open object',
  'shortcuts.close': 'Close',
  'shortcuts.paste': 'Import copied text',
  'shortcuts.grid': 'MGRS grid',
  'shortcuts.showEverything': 'Show everything',
  'shortcuts.macHint': 'On a Mac, use ⌘ in place of Ctrl.',
};
