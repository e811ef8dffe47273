export const readiness = {
  'readiness.title': 'Field check',
  'readiness.menuStatus': 'Before you go',
  'readiness.offer.message': 'Will this phone work out of coverage?',
  'readiness.offer.action': 'Check',
  'readiness.error': 'Could not check this phone',
  'readiness.error.message':
    'Northing keeps trying. If nothing changes, close the app and open it again.',

  'readiness.failedCount.one': '1 thing to fix',
  'readiness.failedCount.other': '{count} things to fix',
  'readiness.failed.message': 'Do it now, while you still have coverage.',
  'readiness.unknown.title': 'Almost ready',
  'readiness.unknown.message': 'Move to open sky to finish the check.',
  'readiness.passed.title': 'Ready for the field',
  'readiness.passed.message':
    'This phone is set up to work here without coverage. Remember a power bank.',
  'readiness.section.failed': 'To fix',
  'readiness.section.unknown': 'Not checked yet',
  'readiness.section.passed': 'Ready',

  'readiness.location.title': 'Precise location',
  'readiness.location.granted': 'Allowed.',
  'readiness.location.undetermined':
    'Needed to show where you are, record and guide.',
  'readiness.location.denied':
    'Not allowed, so Northing cannot show where you are, record or guide.',
  'readiness.location.services-off': 'Location is switched off on this phone.',
  'readiness.location.approximate':
    'Your position can be kilometres off. Turn on precise location.',

  'readiness.background.title': 'GPS with the screen off',
  'readiness.background.passed':
    'Stays on while you record, navigate or share your position.',
  'readiness.background.unknown': 'Needs precise location first.',
  'readiness.background.powerSaving':
    'Battery saver can turn the GPS off with the screen.',
  'readiness.background.failed':
    'It did not start. Your position stops updating when you lock the phone.',

  'readiness.battery.title': 'Battery optimisation',
  'readiness.battery.passed': 'Off for Northing.',
  'readiness.battery.failed':
    'Android may pause Northing in your pocket. In the app’s settings, set Battery to Unrestricted.',

  'readiness.notifications.title': 'Notifications',
  'readiness.notifications.passed': 'Allowed.',
  'readiness.notifications.failed':
    'Needed to tell you of a teammate’s emergency, or that a recording has stopped.',

  'readiness.offlineMap.title': 'Offline map',
  'readiness.offlineMap.passed': '{name} covers this spot.',
  'readiness.offlineMap.unknown':
    'Waiting for a GPS fix, to see whether a map covers this spot.',
  'readiness.offlineMap.none':
    'You have none, so the map is blank without coverage.',
  'readiness.offlineMap.outside':
    'None of your maps covers this spot. Make sure that one covers where you are going.',
  'readiness.offlineMap.inactive':
    '{name} covers this spot, but is switched off.',

  'readiness.mapLoad.title': 'Map opened online',
  'readiness.mapLoad.passed': 'Done. The map can start without coverage.',
  'readiness.mapLoad.failed':
    'Look at the map once with Internet access. Until then, even offline maps can stay blank.',

  'readiness.storage.title': 'Storage',
  'readiness.storage.passed': '{size} free.',
  'readiness.storage.failed':
    'Only {size} free. A full phone cannot save your track. Delete maps, videos or apps that you do not need.',

  'readiness.pending.title': 'Waiting to send',
  'readiness.pending.passed': 'Nothing is waiting.',
  'readiness.pending.one': '1 change has not reached your group.',
  'readiness.pending.other': '{count} changes have not reached your group.',

  'readiness.remedy.request-location': 'Set up location',
  'readiness.remedy.open-location-settings': 'Open location settings',
  'readiness.remedy.restart-updates': 'Try again',
  'readiness.remedy.open-power-saving-settings': 'Turn off battery saver',
  'readiness.remedy.open-optimization-settings': 'Open app settings',
  'readiness.remedy.request-notifications': 'Set up notifications',
  'readiness.remedy.open-offline-maps': 'Open offline maps',
  'readiness.remedy.open-map': 'Open the map',
  'readiness.remedy.open-server': 'Check the connection',
};
