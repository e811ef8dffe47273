export const location = {
  'location.undetermined.message': 'Allow location to see where you are.',
  'location.undetermined.action': 'Allow',
  'location.denied.message':
    'Location is off for Northing. You can still look at the map.',
  'location.services-off.message': 'Location is switched off on this phone.',
  'location.approximate.message':
    'Your position is only approximate. Turn on precise location.',
  'location.error.unavailable':
    'Could not start the GPS. Check that location is switched on.',
};
