export const serverErrors = {
  'serverError.timeout': 'The server did not answer within 10 seconds.',
  'serverError.invalid-response':
    'That address did not answer like a Northing server. Check it, and any Wi-Fi login page.',
  'serverError.invalid-code':
    'That code is wrong or too old. Check it, or send a new one.',
  'serverError.unauthorized': 'You were signed out. Sign in again to go live.',
  'serverError.leader-required': 'Only a group leader can do this.',
  'serverError.group-required': 'You are not in a group.',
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
  'serverError.not-for-sale': 'This server does not take orders.',
};
