export const group = {
  'connection.title': 'Server',
  'connection.detail.connecting': 'Reaching the server…',
  'connection.detail.live': 'Your team’s positions arrive as they are sent.',
  'connection.detail.signed-out': 'Sign in to see your team on the map.',
  'connection.detail.no-group': 'Join or create a group to go live.',
  'connection.detail.subscription-expired':
    'Subscription expired. Everything you saved stays on this phone.',
  'connection.detail.no-subscription':
    'This group needs a subscription to go live.',
  'connection.subscribe.leader':
    'Subscriptions are under Manage at {server}, in a browser.',
  'connection.subscribe.member': 'Tell your group leader.',
  'connection.signedOut': 'Signed out',
  'connection.reportingCount': '{freshCount} of {memberCount}',
  'connection.subscriptionNone': 'None yet',

  'group.title': 'Group',
  'group.none': 'Not in a group',
  'group.noneHint': 'Join or create one',
  'group.signedOut.title': 'See your team live',
  'group.signedOut.message':
    'Scan your leader’s invite, or sign in to a server and enter its code.',
  'group.sharePosition': 'Share my position',
  'group.sharingOn': 'Every {seconds} s, also with the screen off',
  'group.sharingOff': 'Your team cannot see you move',
  'group.sharingIndicator': 'Sharing my position',
  'group.sharePrompt.title': 'Share your position?',
  'group.sharePrompt.message':
    'Everyone in {name} will see where you are. You can turn this off at any time.',
  'group.sharePrompt.confirm': 'Share',
  'group.sharePrompt.decline': 'Not now',
  'group.namePrompt.title': 'Your name',
  'group.namePrompt.message':
    'You are in {name}. Choose a full name or a call sign that nobody else there has.',
  'group.namePrompt.decline': 'Keep “{name}”',
  'group.searchPlaceholder': 'Name',
  'group.noMatch': 'Nobody in the group has this name. Try a part of it.',
  'group.filter': 'Who to list',
  'group.filter.all': 'All ({count})',
  'group.filter.non-reporting': 'Not reporting ({count})',
  'group.invite': 'Invite people',
  'group.inviteInstructions':
    'Scan it in Northing, under Menu → Group. Your whole team can use it for 24 hours.',
  'group.memberCount.one': 'Nobody else has joined yet',
  'group.memberCount.other': '{count} members so far',
  'group.shareInvite': 'Share',
  'group.inviteMessage':
    'Join {name} on Northing within 24 hours. You need the app’s full version.\n{link}\n\nServer: {server}\nInvite code: {code}',
  'group.scanInvite': 'Scan an invite',
  'group.leaveMessage':
    'Your team’s positions are erased from this phone, and you keep copies of the group’s objects. You need an invite to come back.',
  'group.leaveLastMessage':
    'You are the last member, so the group and its subscription are deleted. You keep copies of its objects.',
  'group.left': 'You are no longer in {name}. You keep copies of its objects.',
  'group.goTo': 'Go to',
  'group.entityCount.one': '{count} teammate or tracker',
  'group.entityCount.other': '{count} teammates and trackers',
  'group.required.title': 'You are not in a group',
  'group.required.message': 'Join a group to reach your team live.',

  'member.title': 'Member',
  'member.section': 'Members',
  'member.duplicateName':
    'This name occurs more than once. Each person sees their own # tag in the member list, beside “you”.',
  'member.lastKnown': 'Last known {distance}',
  'member.battery': '{percent}%',
  'member.currentBattery': 'Battery\u00A0{percent}%',
  'member.lastBattery': 'Battery was at {percent}%',
  'member.role': 'Role: {role}',
  'member.relayed': 'By SMS',
  'member.position': 'Position',
  'member.age': 'Age',
  'member.fixTime': 'Time',
  'member.distance': 'Distance',
  'member.bearing': 'Bearing',
  'member.noPosition':
    'No position of {name} has reached this phone. They need “Share my position” turned on, and coverage.',
  'member.showOnMap': 'Show on map',
  'member.promote': 'Make a leader',
  'member.demote': 'Take away the leader role',
  'member.promoteTitle': 'Make {name} a leader?',
  'member.demoteTitle': 'Make {name} an ordinary member?',
  'member.roleMessage':
    'Leaders invite and remove people, manage trackers and see the whole position history.',
  'member.roleConfirm': 'Change role',
  'member.remove': 'Remove from group',
  'member.removed': '{name} is no longer in the group.',
  'member.gone.title': 'No longer in the group',
  'member.gone.message': 'This person has left or was removed.',
  'member.gone.action': 'Open the group',

  'join.title': 'Join a group',
  'join.message': 'This invite is for the server',
  'join.trust':
    'It gets your e-mail address and whatever you share. Continue only if you trust whoever invited you.',
  'join.switchServer': 'You will be signed out of {server}.',
  'join.confirm': 'Connect and join',
  'join.failed': 'Could not join',
  'join.invalid': 'This invite does not work',
  'join.enterCode': 'Enter a code instead',
  'join.error.invalid-link':
    'This is not a whole Northing invite. Ask your leader for a new one.',
  'join.error.invalid-address':
    'The server address in this invite cannot be read.',
  'join.error.insecure-address':
    'This invite is for an http:// server outside your own network, which is not safe.',

  'publish.title': 'Publish to group',
  'publish.changedBy': 'Changed by {name}',
  'publish.withdrawal': 'Saving removes it for everyone else.',
  'publish.waitingCount.one': '{count} change is waiting to send.',
  'publish.waitingCount.other': '{count} changes are waiting to send.',
  'publish.route':
    'Everyone in {name} gets this route as a line, and can save it as a route of their own. Publish again to update it.',
  'publish.track':
    'Everyone in {name} gets this track as one simplified line per segment, without times or heights. Publish again to update it.',
  'publish.confirm': 'Publish',
  'publish.missing.title': 'Nothing to publish',
  'publish.missing.message': 'It was deleted, or has fewer than two points.',
  'publish.error.objectLimit':
    'The group has reached its limit of 20,000 objects. {name} stays on this phone only.',
  'publish.error.rejected':
    'The server did not accept your change to {name}. It stays on this phone only.',

  'relay.title': 'Relay a position',
  'relay.from': 'Message from {name}',
  'relay.summary': '{coordinate}\n{age} ago',
  'relay.pickMember': 'Whose position is this?',
  'relay.invalid.title': 'This position cannot be read',
  'relay.invalid.message': 'Import the whole message again.',
  'relay.invalid.action': 'Open Import',
  'relay.noTeammates': 'Nobody else is in this group yet.',
};
