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

  'group.allReporting': 'Everyone has reported in the last 5 minutes.',

  'member.relayedBy': 'Sent by SMS, relayed by {name}',
  'member.relayedName': 'SMS · {name}',
  'member.lastPosition': 'Last known position',
  'member.accuracy': 'Accuracy',
  'member.batteryLabel': 'Battery',
  'member.removeTitle': 'Remove {name}?',
  'member.removeMessage':
    'They stop seeing the group at once, and need a new invite to come back. Their positions disappear for everyone.',
  'member.removeConfirm': 'Remove',

  'publish.waiting': 'Waiting to send',

  'relay.confirmTitle': 'Move {name} here?',
  'relay.confirmMessage':
    'Everyone in {group} will see this position, marked as relayed by you.',
  'relay.olderTitle': 'Add this to the history of {name}?',
  'relay.olderMessage':
    'The group has a newer position, so the icon stays. This one goes into the history that {group} can see.',
  'relay.confirm': 'Relay to group',
  'relay.done': 'The group has this position of {name}.',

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

  'tracker.add': 'Add tracker',
  'tracker.imei': 'IMEI',
  'tracker.error.imei': 'An IMEI has 15 digits, and a SinoTrack ID has 10.',
  'tracker.icon': 'Icon',
  'tracker.icon.truck': 'Truck',
  'tracker.icon.car': 'Car',
  'tracker.icon.boat': 'Boat',
  'tracker.icon.bike': 'Bike',
  'tracker.icon.person': 'Person',
  'tracker.icon.dog': 'Dog',
  'tracker.icon.cargo': 'Cargo',
  'tracker.icon.beacon': 'Beacon',
  'tracker.status.new': 'Waiting for first contact',
  'tracker.setup': 'Set on the device',
  'tracker.setup.instructions':
    'Set this address, the port for its make, and UTC time. Its manual has the commands.',
  'tracker.setup.noListeners':
    'This server only takes tracker apps. For a tracker with a SIM card, ask its operator to open a tracker port.',
  'tracker.protocol.gt06': 'Concox, Jimi (GT06)',
  'tracker.protocol.h02': 'SinoTrack (H02)',
  'tracker.protocol.gps103': 'Coban (GPS103)',
  'tracker.protocol.teltonika': 'Teltonika (Codec 8, 8E)',
  'tracker.setup.traccar': 'Traccar Client link',
  'tracker.remove.message':
    'It leaves everyone’s map, and its position history is deleted.',
};
