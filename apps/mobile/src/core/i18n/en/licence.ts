export const licence = {
  'licence.title': 'Buy features',
  'licence.status.free': 'Free version',
  'licence.status.full': 'Full version',
  'licence.status.locked': 'Locked',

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

  'licence.tiers.title': 'Version',
  'licence.tiers.free': 'Free',
  'licence.tiers.full': 'Full',
  'licence.tiers.row': '{feature}. Free: {free}. Full: {full}.',
  'licence.tiers.objects': 'Map objects',
  'licence.tiers.objects.free': '10',
  'licence.tiers.routes': 'Routes',
  'licence.tiers.routes.free': '1',
  'licence.tiers.tracks': 'Track length',
  'licence.tiers.tracks.free': '30 min',
  'licence.tiers.server': 'Live team',
  'licence.tiers.server.free': 'No',
  'licence.tiers.included': 'Yes',
  'licence.tiers.unlimited': 'No limit',

  'licence.offer.terms':
    'Pay once, by invoice, and get your key by e-mail. To go live, your group also needs a server subscription.',
  'licence.offer.email': 'Your e-mail',
  'licence.offer.submit': 'Order the full version',
  'licence.offer.unavailable': 'Ordering needs a connection to the server.',

  'licence.order.title': 'Ordered. Pay to get your key.',
  'licence.order.price': 'To pay',
  'licence.order.reference': 'Reference',
  'licence.order.copy': 'Copy the reference',
  'licence.order.copied': 'Reference copied.',
  'licence.order.delivery':
    'When your payment has arrived, your key is sent to {email}.',
  'licence.order.discard': 'Start over',
  'licence.order.discard.title': 'Remove this order from the phone?',
  'licence.order.discard.message':
    'If you have already paid, your key is still sent to {email}. If that address is wrong, give the seller your reference, {reference}.',
  'licence.order.discard.confirm': 'Remove order',

  'licence.restore.title': 'Already have a key?',
  'licence.restore.key': 'Licence key',
  'licence.restore.placeholder': 'Starts with N1.',
  'licence.restore.submit': 'Unlock',
  'licence.restore.paste': 'Paste',
  'licence.restore.scan': 'Scan',
  'licence.restore.scanTitle': 'Scan your key',

  'licence.resend.open': 'Restore my purchase',
  'licence.resend.email': 'E-mail you ordered with',
  'licence.resend.submit': 'Send my key again',
  'licence.resend.done':
    'If that address has a paid order, the key is on its way.',

  'licence.full.title': 'You have the full version',
  'licence.full.message':
    'Objects, routes and tracks have no limit, and you can connect to a server. The licence needs no network.',
  'licence.full.continue': 'Continue',

  'licence.error.emptyClipboard':
    'There is nothing to paste. Copy the key, and allow pasting if asked.',
  'licence.error.incompleteKey':
    'This is not a whole licence key. Copy all of it, starting with N1.',
  'licence.error.invalidKey':
    'This key is not valid. A character may be wrong, or it is for another edition of Northing.',
  'licence.error.noPublicKey':
    'This edition was built without licence support. Ask whoever built it for a new one.',
  'licence.error.notForSale':
    'Licences are not sold here. Enter a key from your organisation.',
};
