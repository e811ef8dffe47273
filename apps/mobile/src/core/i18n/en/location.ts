export const location = {
  'location.undetermined.message': 'Use location to see where you are.',
  'location.denied.message':
    'Location is off for Northing, so it has no position.',
  'location.services-off.message': 'Location is switched off on this phone.',
  'location.approximate.message':
    'Your position is only approximate. Turn on precise location.',

  'location.prompt.title.recording': 'Recording needs your location',
  'location.prompt.title.guidance': 'Guidance needs your location',
  'location.prompt.title.marking': 'Marking needs your location',
  'location.prompt.title.position-sharing': 'Sharing needs your location',
  'location.prompt.reason.recording':
    'Northing saves your precise position as a track, also with the screen off.',
  'location.prompt.reason.guidance':
    'Northing guides you from your precise position, also with the screen off.',
  'location.prompt.reason.marking':
    'Northing works out where the target is from your precise position.',
  'location.prompt.reason.position-sharing':
    'Northing sends your precise position to your group, also with the screen off.',
  'location.prompt.denied':
    'Northing is not allowed to use your location. Allow it in the settings, then try again.',
  'location.prompt.services-off':
    'This phone has location switched off. Switch it on in the settings, then try again.',
  'location.prompt.approximate':
    'Northing only gets your approximate position. Turn on precise location in the settings, then try again.',

  'location.service.title': 'Northing is using your location',
  'location.service.body': 'Recording, guidance, sharing or an SOS is on.',

  'location.error.unavailable':
    'Could not start the GPS. Check that location is switched on.',
};
