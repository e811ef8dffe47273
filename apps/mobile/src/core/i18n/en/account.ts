export const account = {
  'account.server': 'Server',
  'account.serverAddress': 'Server address',
  'account.serverAddressPlaceholder': 'team.example.org',
  'account.serverAddressHint': 'Your organisation or group leader has it.',
  'account.defaultServer': 'Default server',
  'account.ownServer': 'Your own server',
  'account.useServer': 'Use this server',
  'account.useDefaultServer': 'Use the default server',
  'account.signIn': 'Sign in',
  'account.email': 'E-mail',
  'account.emailHint': 'We send you a 6-digit code. There is no password.',
  'account.sendCode': 'Send code',
  'account.code': 'Code',
  'account.codeHint': 'We sent it to {email}. It works for 10 minutes.',
  'account.resendCode': 'Send a new code',
  'account.codeResent': 'A new code is on its way.',
  'account.changeEmail': 'Use another e-mail address',
  'account.title': 'Account',
  'account.displayName': 'Display name',
  'account.displayNameHint': 'Your team sees this name on the map.',
  'account.signOut': 'Sign out',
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
  'account.error.invalidEmail': 'Enter an address such as alex@example.org.',
  'account.error.codeFormat': 'Enter the 6 digits from the e-mail.',
  'account.error.invalidName': 'Enter a name of 1 to 40 characters.',
  'account.error.tokenUnreadable':
    'Your sign-in could not be read. Unlock the phone and open Northing again.',

  'serverError.timeout': 'The server did not answer within 10 seconds.',
  'serverError.unreachable':
    'Cannot reach the server. Check your coverage and the address.',
  'serverError.invalid-response':
    'That address did not answer like a Northing server. Check it, and any Wi-Fi login page.',
  'serverError.invalid-request':
    'The server did not accept this. Check for an app update.',
  'serverError.invalid-code':
    'That code is wrong or too old. Check it, or send a new one.',
  'serverError.unauthorized': 'You were signed out. Sign in again to go live.',
  'serverError.leader-required': 'Only a group leader can do this.',
  'serverError.group-required': 'You are not in a group.',
  'serverError.subscription-expired':
    'Subscription expired. Everything you saved stays on this phone.',
  'serverError.invalid-invite':
    'That invite code is wrong or too old. Ask your leader for a new one.',
  'serverError.not-found': 'The server could not find this.',
  'serverError.already-in-group': 'You are in another group. Leave it first.',
  'serverError.imei-in-use':
    'This tracker is already in a group. Remove it there, or ask the server’s operator to release it.',
  'serverError.tracker-limit':
    'A group can have 1,000 trackers. Remove one first.',
  'serverError.group-full':
    'This group has reached its limit of 1,000 members.',
  'serverError.last-leader':
    'The group needs a leader. Make another member a leader first.',
  'serverError.invalid-fix-time':
    'The time in this message cannot be right. The sender’s clock may be wrong.',
  'serverError.request-too-large': 'This is over the server’s limit of 1 MB.',
  'serverError.invalid-origin':
    'Use the server’s official address. Whoever runs the server has it.',
  'serverError.too-many-maps': 'A group can have 20 maps. Delete one first.',
  'serverError.map-too-large':
    'This map is over the limit of 2 GB. Split it into smaller areas.',
  'serverError.invalid-map-archive': 'This is not a valid map archive.',
  'serverError.rate-limited': 'Too many tries. Wait a few minutes.',
  'serverError.internal-error': 'The server has a problem right now.',
  'serverError.mail-unavailable':
    'The server could not send the e-mail. Check the address, or tell whoever runs the server.',
};
