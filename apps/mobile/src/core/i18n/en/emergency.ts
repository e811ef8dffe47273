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
    'Your group may not have it yet. Northing keeps trying, and an SMS may get through sooner.',
  'emergency.interruption.cancelled.title': 'Your alert has stopped',
  'emergency.interruption.cancelled.detail':
    'Your group no longer sees it. Raise it again if you still need help.',
  'emergency.interruption.cancelledBy':
    '{name} cancelled it. Raise it again if you still need help.',
  'emergency.interruption.signed-out.title': 'You are signed out',
  'emergency.interruption.signed-out.detail':
    'Your alert may be unsent, or still on. Sign in, or call for help.',
  'emergency.interruption.no-group.title': 'You are out of the group',
  'emergency.interruption.no-group.detail':
    'Your alert may be unsent, or still on. Call for help if you need it.',
  'emergency.interruption.confirm': 'OK',
  'emergency.cancellationWaiting':
    'Your cancellation is waiting to send. Until then, your group may still see the alert.',
  'emergency.sendSms': 'Send by SMS',
  'emergency.smsComment': '# EMERGENCY: {name} needs help',
  'emergency.cancel': 'Cancel alert',
  'emergency.cancelTitle': 'Cancel the alert for {name}?',
  'emergency.cancelMessage': 'It disappears for everyone in the group.',
  'emergency.cancelConfirm': 'Cancel for everyone',
  'emergency.keep': 'Keep the alert',
  'emergency.approximate': 'Rough position, ±{distance}',
  'emergency.unknownAge': 'Last known position, age unknown',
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
