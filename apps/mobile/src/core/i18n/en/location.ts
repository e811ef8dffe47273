export const location = {
  'location.undetermined.message':
    'Northing needs your location to show where you are.',
  'location.denied.message':
    'Location is off for Northing. You can still look at the map.',
  'location.services-off.message': 'Location is switched off on this phone.',
  'location.approximate.message':
    'Your position is only approximate. Turn on precise location.',

  'location.prompt.title.recording': 'Recording needs your location',
  'location.prompt.title.guidance': 'Guidance needs your location',
  'location.prompt.title.marking': 'Marking needs your location',
  'location.prompt.title.position-sharing': 'Sharing needs your location',
  'location.prompt.reason.recording':
    'Northing uses your precise location to record the track, also with the screen off. The track stays on this phone.',
  'location.prompt.reason.guidance':
    'Northing uses your precise location to show the distance and the bearing, and to guide you with the screen off.',
  'location.prompt.reason.marking':
    'Northing works out where the target is from your precise location.',
  'location.prompt.reason.position-sharing':
    'Northing sends your precise location to your group, also with the screen off, until you turn sharing off.',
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
