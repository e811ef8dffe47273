export const manageTexts = {
  'manage.title': 'Manage',
  'manage.backToMap': 'Back to the map',
  'manage.members': 'Members',
  'manage.invite': 'Invite people',
  'manage.trackers': 'Trackers',
  'manage.subscription': 'Subscription',
  'manage.account': 'My account',
  'manage.removeNamed': 'Remove {name}',
  'manage.removed': '{name} is no longer in the group',

  'members.count.one': '{count} member',
  'members.count.other': '{count} members',
  'members.search': 'Find a member',
  'members.searchPlaceholder': 'A name, or “leader”',
  'members.lastSeen': 'Last position {time}',
  'members.role': 'Role of {name}',
  'members.roleChanged.leader': '{name} is now a leader',
  'members.roleChanged.member': '{name} is no longer a leader',
  'members.selfDemotion.title': 'Step down as leader?',
  'members.selfDemotion.message':
    'You can no longer invite or remove people. Only another leader can undo this.',
  'members.selfDemotion.confirm': 'Step down',

  'invites.empty.title': 'One code for the whole briefing',
  'invites.empty.message':
    'Everyone scans it in the phone app. It works for 24 hours.',
  'invites.create': 'Create an invite',
  'invites.createAnother': 'New code',
  'invites.leadersOnly': 'Ask a group leader for an invite.',
  'invites.title': 'Join {name}',
  'invites.instructions': 'Scan this in the Northing app, under Menu → Group.',
  'invites.memberCount.one': 'Only you so far',
  'invites.memberCount.other': '{count} members so far',
  'invites.detail': 'Server {server} · Valid until {time}',
  'invites.fullscreen': 'Full screen',
  'invites.print': 'Print',
  'invites.copyLink': 'Copy link',
  'invites.revokeHint':
    'Anyone with a valid code can join and see the team. Someone you removed needs a new code.',

  'trackerList.empty.title': 'No trackers yet',
  'trackerList.empty.message':
    'A leader adds the GPS trackers of vehicles, boats and dogs, and the whole group sees them.',
  'trackerList.new': 'New tracker',

  'subscription.none': 'No subscription yet',
  'subscription.missing': 'This group needs a subscription to go live.',
  'subscription.expired':
    'Subscription expired. The group’s objects and maps are kept.',
  'subscription.scope':
    'One subscription covers the whole group: live positions, shared objects, trackers and maps.',
  'subscription.notSold':
    'This server does not sell subscriptions. Ask whoever runs it to start or extend yours.',
  'subscription.leaderOrders': 'A group leader can order it here.',
  'subscription.start': 'Order a subscription',
  'subscription.extend': 'Extend the subscription',
  'subscription.length': 'Length',
  'subscription.months.one': '{count} month',
  'subscription.months.other': '{count} months',
  'subscription.priceHint':
    '{price} a month. You pay by invoice, and nothing renews by itself.',
  'subscription.order': 'Place order',
  'subscription.ordered': 'Order placed',
  'subscription.reference': 'Reference',
  'subscription.price': 'Price',
  'subscription.orderedHint':
    'The months are added once your payment is confirmed. We tell you at {email}.',

  'profile.visibleName': 'Your team will see you as {name}.',
  'profile.changeName': 'Change name',
  'profile.nameSaved': 'Name saved',
  'profile.signOutTitle': 'Discard your unsent changes?',
  'profile.signOutMessage':
    'Some of your changes have not reached the group. Signing out erases them from this browser.',
  'profile.signOutConfirm': 'Discard and sign out',
  'profile.leaveMessage':
    'You need an invite to come back. If you are the last member, the group is deleted with its objects, maps and subscription.',
  'profile.delete': 'Delete account',
  'profile.deleteTitle': 'Delete your account?',
  'profile.deleteMessage':
    'The server erases {email} and all your positions. Your objects stay with the group. A group with nobody else in it is deleted with its objects, maps and subscription. This cannot be undone.',
  'profile.deleteConfirm': 'Delete for good',
  'display.title': 'In this browser',
};
