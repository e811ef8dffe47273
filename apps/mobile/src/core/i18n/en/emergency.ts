export const emergency = {
  'emergency.title': 'Emergency',
  'emergency.sos': 'SOS',
  'emergency.raise': 'Raise the alarm',
  'emergency.holdInstruction': 'Press and hold for 2 seconds',
  'emergency.keepHolding': 'Keep holding…',
  'emergency.explanation':
    'Everyone in {name} gets an alert with your position. This does not call the emergency services.',
  'emergency.oldFix':
    'No GPS fix right now. The alert will give your last known position and its age, if there is one.',
  'emergency.offline':
    'The server is out of reach. The alert will wait for it, and you can also send it by SMS.',
  'emergency.own.sent': 'Your alert is out',
  'emergency.own.sentDetail':
    'The server has it. Teammates get it as soon as they are connected.',
  'emergency.own.waiting': 'Your alert is waiting to send',
  'emergency.own.waitingDetail':
    'Nobody has it yet. Northing keeps trying, and an SMS may get through sooner.',
  'emergency.end.title': 'Your alert has stopped',
  'emergency.end.cancelledBy':
    '{name} cancelled it. Raise it again if you still need help.',
  'emergency.end.cancelled':
    'Your group no longer sees it. Raise it again if you still need help.',
  'emergency.end.signedOut':
    'You are signed out, so your group may not have it. Sign in, or call for help.',
  'emergency.end.noGroup':
    'You are no longer in the group. Call for help if you still need it.',
  'emergency.end.notificationBody': 'Open Northing if you still need help.',
  'emergency.end.confirm': 'OK',
  'emergency.sendSms': 'Send by SMS',
  'emergency.smsComment': '# EMERGENCY: {name} needs help',
  'emergency.cancel': 'Cancel alert',
  'emergency.cancelTitle': 'Cancel the alert for {name}?',
  'emergency.cancelMessage': 'It disappears for everyone in the group.',
  'emergency.cancelConfirm': 'Cancel for everyone',
  'emergency.keep': 'Keep the alert',
  'emergency.approximate': 'Rough position, ±{distance}',
  'emergency.needsHelp': '{name} needs help',
  'emergency.cancelledBy.sender': '{name} cancelled their alert.',
  'emergency.cancelledBy.teammate': '{editor} cancelled the alert for {name}.',
  'emergency.withOthers': '{title} (+{otherCount} more)',
  'emergency.raisedAgo': '{age} ago',
  'emergency.notificationBody': 'Open Northing to see where.',
  'emergency.channelName': 'Emergency alerts',
  'emergency.lockedPhone':
    'A locked phone gets emergency alerts only while it shares its position.',
  'emergency.notificationsOff':
    'Notifications are off, so an emergency alert can be missed.',
  'emergency.allowNotifications': 'Allow',
  'emergency.error.raise':
    'The alert could not be saved, so nobody has it. Free some storage, or call for help.',
  'emergency.error.notification':
    'The phone refused a notification. Watch the map for alerts.',
  'emergency.error.sms': 'This device could not open a text message.',
};
