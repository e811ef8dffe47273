export const common = {
  'common.appName': 'Northing',
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.delete': 'Delete',
  'common.loading': 'Loading',
  'common.openSettings': 'Open settings',
  'common.retry': 'Try again',
  'common.save': 'Save',
  'common.undo': 'Undo',

  'error.saveFailed': 'Could not save. Free some storage and try again.',
  'error.unexpected': 'That did not work. Try again.',

  'fatalError.title': 'Northing had to stop',
  'fatalError.message':
    'What you saved is still on this phone. If this happens again, free some storage and update the app.',

  'unknownLink.title': 'This link does not work',
  'unknownLink.message':
    'It may be cut off, or made for a newer version of Northing.',
  'unknownLink.openMap': 'Open the map',
};
