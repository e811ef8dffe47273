export const rangeFinder = {
  'rangeFinder.title': 'Range finder',
  'rangeFinder.notPaired': 'Not paired',
  'rangeFinder.mode': 'Source of the reading',
  'rangeFinder.mode.device': 'Bluetooth',
  'rangeFinder.mode.typed': 'Type in',
  'rangeFinder.typeReading': 'Type a reading',

  'rangeFinder.empty.title': 'No range finder paired',
  'rangeFinder.empty.message':
    'Measure something you can see and put it on the map. Connects by Bluetooth to TruPulse, SAP6, BRIC and DistoXBLE. For any other, type the reading in.',

  'rangeFinder.bluetooth.denied.title': 'Bluetooth access is denied',
  'rangeFinder.bluetooth.denied.message':
    'Northing needs it to find your range finder and receive its readings. Allow Bluetooth or “Nearby devices”.',
  'rangeFinder.bluetooth.off.title': 'Bluetooth is off',
  'rangeFinder.bluetooth.off.message':
    'Switch it on to receive readings from your range finder.',
  'rangeFinder.bluetooth.unsupported.title': 'No Bluetooth on this phone',
  'rangeFinder.bluetooth.unsupported.message':
    'You can still mark targets by typing the readings in.',

  'rangeFinder.scan.start': 'Find my range finder',
  'rangeFinder.scan.running': 'Searching',
  'rangeFinder.scan.restart': 'Search again',
  'rangeFinder.scan.hint.scanning':
    'Switch the range finder on and keep it close.',
  'rangeFinder.scan.hint.found': 'Tap your range finder to pair it.',
  'rangeFinder.scan.hint.idle':
    'No range finder found. Check that its Bluetooth is on and that no other phone is connected to it.',
  'rangeFinder.scan.hint.failed':
    'The search did not work. Wait half a minute and search again.',
  'rangeFinder.scan.locationRequired':
    'Android finds Bluetooth devices only while precise location is on.',
  'rangeFinder.scan.rangeFinders': 'Range finders',
  'rangeFinder.scan.otherDevices': 'Other devices',

  'rangeFinder.pairing': 'Connecting…',
  'rangeFinder.connected': 'Connected',
  'rangeFinder.disconnected': 'Not connected. Switch it on and keep it close.',
  'rangeFinder.forget.label': 'Forget {name}',
  'rangeFinder.forget.title': 'Forget {name}?',
  'rangeFinder.forget.message': 'The targets you marked stay on the map.',
  'rangeFinder.forget.confirm': 'Forget',

  'rangeFinder.north': 'Azimuth is measured from',
  'rangeFinder.north.magnetic': 'Magnetic north',
  'rangeFinder.north.true': 'True north',
  'rangeFinder.north.magnetic.hint':
    'Northing corrects for declination. Leave the declination on the range finder at 0.',
  'rangeFinder.north.true.hint':
    'Northing uses the azimuth as it is. Set the local declination on the range finder.',

  'rangeFinder.distance': 'Distance',
  'rangeFinder.azimuth': 'Azimuth',
  'rangeFinder.inclination': 'Inclination',
  'rangeFinder.noValue': '–',
  'rangeFinder.reading.none': 'Aim at the target and measure.',
  'rangeFinder.reading.age': 'Received {age} ago',
  'rangeFinder.reading.lowQuality':
    'Received {age} ago. The reflection may have been weak.',
  'rangeFinder.usePhoneCompass': 'Use phone compass',
  'rangeFinder.target': 'Target',
  'rangeFinder.markTarget': 'Mark target',
  'rangeFinder.marked': '{name} marked',
  'rangeFinder.showTarget': 'Show {name}',
  'rangeFinder.showOnMap': 'Show on map',

  'rangeFinder.typed.unit': 'Unit of the distance',
  'rangeFinder.typed.unit.m': 'Metres',
  'rangeFinder.typed.unit.yd': 'Yards',
  'rangeFinder.typed.unit.ft': 'Feet',
  'rangeFinder.typed.azimuthPlaceholder': '0 to 360°',
  'rangeFinder.typed.inclinationHint':
    'In degrees, negative downhill. Leave empty if level.',
  'rangeFinder.typed.error.distance': 'Type a number above 0, up to {limit}.',
  'rangeFinder.typed.error.ambiguousDistance':
    'This could be thousands or decimals. Type it like 1250 or 1.25.',
  'rangeFinder.typed.error.azimuth': 'Type degrees from 0 to 360.',
  'rangeFinder.typed.error.inclination': 'Type degrees from -90 to 90.',

  'rangeFinder.error.unreachable':
    'Could not connect. Check that the range finder is on and close by.',
  'rangeFinder.error.unsupportedDevice':
    'Northing cannot read this device. Type its readings in.',
  'rangeFinder.error.measurement':
    'The range finder reported a fault. Hold it still, away from metal, and measure again.',
  'rangeFinder.error.noReading': 'No reading yet. Measure the target first.',
  'rangeFinder.error.noDistance':
    'The reading has no distance. Aim at a larger surface and measure again.',
  'rangeFinder.error.noAzimuth':
    'The reading has no azimuth. Point the top of the phone at the target and use its compass, or type the reading in.',
  'rangeFinder.error.noInclination':
    'The reading has no inclination. Measure again, or type the reading in.',
  'rangeFinder.error.noLocationAccess':
    'Marking needs your precise location. Tap Mark target to turn it on.',
  'rangeFinder.error.noFix': 'No GPS fix. Move to open sky.',
  'rangeFinder.error.inaccurateFix':
    'GPS accuracy is worse than {limit}. Move to open sky.',
  'rangeFinder.error.readingBeforeFix':
    'Your position was not known when you measured. Measure again.',
};
