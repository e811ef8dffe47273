export const common = {
  'common.back': 'Back',
  'common.clearSearch': 'Clear search',
  'common.openSettings': 'Open settings',
  'common.search': 'Search',

  'error.saveFailed': 'Could not save. Free some storage and try again.',

  'fatalError.message':
    'What you saved is still on this phone. If this happens again, free some storage and update the app.',

  'unknownLink.title': 'This link does not work',
  'unknownLink.message':
    'It may be cut off, or made for a newer version of Northing.',
  'unknownLink.openMap': 'Open the map',
};
