export const trackers = {
  'tracker.title': 'Tracker',
  'tracker.section': 'Trackers',

  'tracker.add.introduction':
    'Put a GPS tracker on the group’s map. After saving, you get the address and port to set on it.',
  'tracker.imei.value': 'IMEI {imei}',
  'tracker.imei.hint':
    'The 15 digits on its label. For a SinoTrack, the 10-digit ID.',
  'tracker.name': 'Name',
  'tracker.discard.title': 'Discard this tracker?',
  'tracker.discard.message': 'It has not been added to the group yet.',
  'tracker.discard.confirm': 'Discard',
  'tracker.discard.cancel': 'Keep editing',

  'tracker.status.reporting': 'Reporting its position',
  'tracker.status.noFix': 'In contact, but no new GPS fix',
  'tracker.status.offline': 'Out of contact',
  'tracker.lastFix': 'Last fix',
  'tracker.lastContact': 'Last contact',
  'tracker.age': '{age} ago',
  'tracker.never': 'Never',

  'tracker.setup.host': 'Server address',
  'tracker.setup.port': 'Port {port}',
  'tracker.setup.traccar.hint': 'Its server URL. The identifier is the IMEI.',
  'tracker.setup.osmand': 'OsmAnd link',
  'tracker.setup.osmand.hint': 'Its web address for online tracking',
  'tracker.setup.copy': 'Copy {title}',
  'tracker.setup.copied': 'Copied',

  'tracker.remove': 'Remove tracker',
  'tracker.removed': 'This tracker was removed.',
};
