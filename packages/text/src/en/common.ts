export const common = {
  'common.appName': 'Northing',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.delete': 'Delete',
  'common.loading': 'Loading',
  'common.retry': 'Try again',
  'common.save': 'Save',
  'common.undo': 'Undo',

  'error.unexpected': 'That did not work. Try again.',

  'fatalError.title': 'Northing had to stop',

  'member.relayedBy': 'Sent by SMS, relayed by {name}',
  'member.lastPosition': 'Last known position',
  'member.accuracy': 'Accuracy',
  'member.batteryLabel': 'Battery',
  'member.removeTitle': 'Remove {name}?',
  'member.removeMessage':
    'They stop seeing the group at once, and need a new invite to come back. Their positions disappear for everyone.',
  'member.removeConfirm': 'Remove',

  'publish.waiting': 'Waiting to send',

  'settings.coordFormat': 'Coordinates',
  'settings.coordFormat.decimal': 'Decimal',
  'settings.coordFormat.degrees-minutes': 'Deg, min',
  'settings.coordFormat.mgrs': 'MGRS',
  'settings.units': 'Units',
  'settings.units.metric': 'Metric',
  'settings.units.imperial': 'Imperial',
  'settings.units.nautical': 'Nautical',
  'settings.theme': 'Theme',
  'settings.theme.system': 'Auto',
  'settings.theme.light': 'Light',
  'settings.theme.dark': 'Dark',
  'settings.theme.night': 'Night',
};
