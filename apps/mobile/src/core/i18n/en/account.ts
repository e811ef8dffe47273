export const account = {
  'account.server': 'Server',
  'account.serverAddress': 'Server address',
  'account.serverAddressPlaceholder': 'team.example.org',
  'account.serverAddressHint': 'Your organisation or group leader has it.',
  'account.defaultServer': 'Default server',
  'account.ownServer': 'Your own server',
  'account.useServer': 'Use this server',
  'account.useDefaultServer': 'Use the default server',
  'account.title': 'Account',
  'account.signOutTitle': 'Sign out?',
  'account.signOutMessage':
    'You stop seeing your team, and they stop seeing you move. Everything you saved stays on this phone.',
  'account.delete': 'Delete account',
  'account.deleteTitle': 'Delete your account?',
  'account.deleteMessage':
    'The server erases {email} and all your positions. Objects you published stay with the group, and everything you saved stays on this phone. A group with nobody else in it is deleted. This cannot be undone.',
  'account.deleteConfirm': 'Delete for good',
  'account.deleted': 'Your account is deleted.',
  'account.securityNotice.title': 'Before you connect',
  'account.securityNotice.message':
    'Northing adds no encryption of its own. What you send relies on the security of the network and of the server you use.',
  'account.securityNotice.confirm': 'I understand',

  'account.error.invalid-address': 'Enter an address such as team.example.org.',
  'account.error.insecure-address':
    'Use https://. An http:// address works only on your own network.',
  'account.error.tokenUnreadable':
    'Your sign-in could not be read. Unlock the phone and open Northing again.',

  'serverError.unreachable':
    'Cannot reach the server. Check your coverage and the address.',
  'serverError.invalid-request':
    'The server did not accept this. Check for an app update.',
  'serverError.subscription-expired':
    'Subscription expired. Everything you saved stays on this phone.',
};
