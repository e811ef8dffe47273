export const licence = {
  'licence.upgrade.title': 'Upgrade to go on',
  'licence.upgrade.confirm': 'See the full version',
  'licence.upgrade.decline': 'Not now',
  'licence.limit.objectCount':
    'The free version holds 10 map objects. Delete one, or get the full version.',
  'licence.limit.routeCount':
    'The free version holds 1 route. Delete it, or get the full version.',
  'licence.limit.trackDurationSec':
    'Recording stopped at 30:00, the limit of the free version. Your track is saved.',
  'licence.limit.serverAccess': 'Seeing your team live needs the full version.',
  'licence.locked.title': 'This needs the full version',
  'licence.locked.message':
    'The full version connects to a server, so that you see your team, trackers and shared objects live.',

  'serverError.not-for-sale': 'This server does not take orders.',
  'licence.error.invalidKey':
    'That is not a valid licence key. Copy the whole key and try again.',
  'licence.error.notForSale':
    'Licences are not sold in this version. Enter a key from your organisation.',
};
