export const sharing = {
  'sharing.objectCount.one': '{count} object',
  'sharing.objectCount.other': '{count} objects',
  'sharing.routeCount.one': '{count} route',
  'sharing.routeCount.other': '{count} routes',
  'sharing.trackCount.one': '{count} track',
  'sharing.trackCount.other': '{count} tracks',
  'sharing.pointCount.one': '{count} point',
  'sharing.pointCount.other': '{count} points',
  'sharing.route': 'Route',
  'sharing.track': 'Track',

  'share.title': 'Share',
  'share.menuStatus': 'SMS, e-mail or file',
  'share.saveAndShare': 'Save and share',
  'share.shareItem': 'Share {name}',
  'share.empty.title': 'Nothing to share yet',
  'share.empty.message':
    'Press and hold the map to add a point. Your objects, routes and tracks appear here.',
  'share.empty.action': 'Open the map',
  'share.search.placeholder': 'Name, note or symbol',
  'share.noMatch.title': 'Nothing found',
  'share.noMatch.message': 'Try another name.',
  'share.selectedCount.one': '{count} selected',
  'share.selectedCount.other': '{count} selected',
  'share.selectAll': 'Select all',
  'share.selectNone': 'Select none',
  'share.next': 'Next',
  'share.gone.title': 'Nothing to share',
  'share.gone.message': 'What you chose is no longer on this phone.',
  'share.gone.action': 'Choose again',
  'share.channel': 'Send by',
  'share.channel.sms': 'SMS',
  'share.channel.mail': 'E-mail',
  'share.channel.file': 'File',
  'share.characterCount.one': '{count} character',
  'share.characterCount.other': '{count} characters',
  'share.copy': 'Copy',
  'share.copied': 'Text copied',
  'share.otherApp': 'Other app',

  'share.sms.singlePart': 'Your message',
  'share.sms.part': 'Part {number} of {count}',
  'share.sms.previousPart': 'Previous part',
  'share.sms.nextPart': 'Next part',
  'share.sms.open': 'Open SMS',
  'share.sms.openPart': 'Open part {number} of {count}',
  'share.sms.finished': 'Check in your SMS app that it was sent.',
  'share.sms.unavailable':
    'This device cannot send SMS. Copy the text or send it with another app.',
  'share.sms.hint':
    'SMS carries names, symbols and coordinates, but no notes or colours.',
  'share.sms.trackHint':
    'A track goes as a simplified line, without times or altitudes.',

  'share.mail.open': 'Open e-mail',
  'share.mail.subject': 'Northing: {summary}',
  'share.mail.instruction':
    '# In Northing, choose Import and paste this message.',
  'share.mail.attachmentOnly':
    'Open the attached file in Northing or another map app.',
  'share.mail.hint': 'A GPX file with full detail is attached.',
  'share.mail.trackHint': 'In the text, a track is a simplified line.',
  'share.mail.unavailable':
    'No e-mail app is set up on this device. Copy the text or send it with another app.',

  'share.file.open': 'Send or save file',

  'share.error.composerFailed':
    'The other app did not open. Try again, or copy the text.',
  'share.error.fileFailed':
    'Could not share the file. Free some storage and try again.',
  'share.error.textTooLong':
    'This is too much to pass on as text. Send it as a file.',

  'sendPosition.title': 'Send my position',
  'sendPosition.name': 'Your name',
  'sendPosition.namePlaceholder': 'Name or call sign',
  'sendPosition.defaultName': 'Position',
  'sendPosition.subject': 'My position',
  'sendPosition.hint':
    'The message includes a map link for people without Northing.',
  'sendPosition.noFix.title': 'No GPS fix yet',
  'sendPosition.noFix.message':
    'Move to open sky. The message appears here as soon as your position is known.',
  'sendPosition.oldFix':
    'This position is {age} old. Move to open sky for a new one, or send it as it is.',
  'sendPosition.oldFixComment': '# Last known position, {age} old',

  'import.menuStatus': 'Text or file',
  'import.paste': 'Paste a message',
  'import.paste.hint': 'Copy the SMS or e-mail first',
  'import.pickFile': 'Choose a file',
  'import.text.clear': 'Clear text',
  'import.unnamedFile': 'File',
  'import.reading': 'Reading… {percent}%',
  'import.saving': 'Adding to the map…',
  'import.accept': 'Accept',
  'import.reject': 'Reject',
  'import.addedWithOmissions':
    '{summary} added, {count} left out by the free limit',
  'import.willAdd': '{summary} will be added',
  'import.section.positions': 'Position',
  'import.section.accepted': 'New',
  'import.section.omitted': 'Over the free limit',
  'import.section.skipped': 'Skipped',
  'import.section.duplicates': 'Duplicates, not added again',
  'import.duplicateCount.one': '{count} duplicate',
  'import.duplicateCount.other': '{count} duplicates',
  'import.skippedCount.one': '{count} skipped line',
  'import.skippedCount.other': '{count} skipped lines',
  'import.overLimit': 'The free version has no room for {summary}.',
  'import.upgrade': 'Upgrade',
  'import.addNextPart': 'Add next part',
  'import.importAnother': 'Import something else',
  'import.startOver': 'Start over',

  'import.position.age': '{time} · {age} ago',
  'import.position.save': 'Save as point',
  'import.position.show': 'Show on map',
  'import.position.saved': 'Show saved point',
  'import.position.relay': 'Show to my group',

  'import.error.emptyClipboard':
    'Nothing to paste. Copy the message first, or paste it into the field below.',
  'import.error.emptyShare':
    'The other app passed nothing on. Copy the text, or save the file and choose it here.',
  'import.error.nothingFound':
    'There are no objects, routes or tracks in this.',
  'import.error.readFailed':
    'Could not read the file. Save it on this phone and choose it here.',
  'import.error.no-kml-entry':
    'This zip file holds no KML. If it is a map, add it under Offline maps.',
};
