export const trackers = {
  'tracker.title': 'Tracker',
  'tracker.section': 'Trackers',

  'tracker.add': 'Add tracker',
  'tracker.add.introduction':
    'Put a GPS tracker on the group’s map. After saving, you get the address and port to set on it.',
  'tracker.imei': 'IMEI',
  'tracker.imei.value': 'IMEI {imei}',
  'tracker.imei.hint':
    'The 15 digits on its label. For a SinoTrack, the 10-digit ID.',
  'tracker.error.imei': 'An IMEI has 15 digits, and a SinoTrack ID has 10.',
  'tracker.name': 'Name',
  'tracker.icon': 'Icon',
  'tracker.icon.truck': 'Truck',
  'tracker.icon.car': 'Car',
  'tracker.icon.boat': 'Boat',
  'tracker.icon.bike': 'Bike',
  'tracker.icon.person': 'Person',
  'tracker.icon.dog': 'Dog',
  'tracker.icon.cargo': 'Cargo',
  'tracker.icon.beacon': 'Beacon',
  'tracker.discard.title': 'Discard this tracker?',
  'tracker.discard.message': 'It has not been added to the group yet.',
  'tracker.discard.confirm': 'Discard',
  'tracker.discard.cancel': 'Keep editing',

  'tracker.status.reporting': 'Reporting its position',
  'tracker.status.noFix': 'In contact, but no new GPS fix',
  'tracker.status.offline': 'Out of contact',
  'tracker.status.new': 'Waiting for first contact',
  'tracker.lastFix': 'Last fix',
  'tracker.lastContact': 'Last contact',
  'tracker.age': '{age} ago',
  'tracker.never': 'Never',

  'tracker.setup': 'Set on the device',
  'tracker.setup.instructions':
    'Set this address, the port for its make, and UTC time. Its manual has the commands.',
  'tracker.setup.noListeners':
    'This server only takes tracker apps. For a tracker with a SIM card, ask its operator to open a tracker port.',
  'tracker.setup.host': 'Server address',
  'tracker.setup.port': 'Port {port}',
  'tracker.protocol.gt06': 'Concox, Jimi (GT06)',
  'tracker.protocol.h02': 'SinoTrack (H02)',
  'tracker.protocol.gps103': 'Coban (GPS103)',
  'tracker.protocol.teltonika': 'Teltonika (Codec 8, 8E)',
  'tracker.setup.traccar': 'Traccar Client link',
  'tracker.setup.traccar.hint': 'Its server URL. The identifier is the IMEI.',
  'tracker.setup.osmand': 'OsmAnd link',
  'tracker.setup.osmand.hint': 'Its web address for online tracking',
  'tracker.setup.copy': 'Copy {title}',
  'tracker.setup.copied': 'Copied',

  'tracker.remove': 'Remove tracker',
  'tracker.remove.message':
    'It leaves everyone’s map, and its position history is deleted.',
  'tracker.removed': 'This tracker was removed.',
};
