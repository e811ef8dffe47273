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
  'sharing.positionUnknown': 'Position unknown',

  'share.title': 'Share',
  'share.menuStatus': 'SMS, e-mail or file',
  'share.saveAndShare': 'Save and share',
  'share.shareItem': 'Share {name}',
  'share.empty.title': 'Nothing to share yet',
  'share.empty.message':
    'Press and hold the map to add a point. Your objects, routes and tracks appear here.',
  'share.empty.action': 'Open the map',
  'share.search': 'Search',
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

  'share.sms.singlePart': '1 part',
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

  'share.file.format': 'File format',
  'share.file.gpx': 'GPX',
  'share.file.gpx.hint': 'Garmin, chart plotters and most map apps',
  'share.file.kml': 'KML',
  'share.file.kml.hint': 'Google Earth and ATAK',
  'share.file.geojson': 'GeoJSON',
  'share.file.geojson.hint': 'CalTopo and GIS programs',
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

  'import.title': 'Import',
  'import.menuStatus': 'Text or file',
  'import.paste': 'Paste a message',
  'import.paste.hint': 'Copy the SMS or e-mail first',
  'import.pickFile': 'Choose a file',
  'import.pickFile.hint': 'GPX, KML, KMZ or GeoJSON',
  'import.text': 'Text to import',
  'import.text.placeholder': 'A message, a coordinate or a map link',
  'import.text.hint': 'You see what it holds before anything is added.',
  'import.text.clear': 'Clear text',
  'import.preview': 'Preview',
  'import.unnamedFile': 'File',
  'import.reading': 'Reading… {percent}%',
  'import.saving': 'Adding to the map…',
  'import.accept': 'Accept',
  'import.reject': 'Reject',
  'import.added': '{summary} added',
  'import.addedWithOmissions':
    '{summary} added, {count} left out by the free limit',
  'import.willAdd': '{summary} will be added',
  'import.nothingNew': 'Nothing new to add',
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
  'import.missingPart': 'Part {numbers} of the message is missing.',
  'import.missingParts':
    'Parts {numbers} are missing. The parts of one message start with the same # code.',
  'import.addNextPart': 'Add next part',
  'import.startOver': 'Start over',

  'import.position.age': '{time} · {age} ago',
  'import.position.note': 'Position of {name} on {time}',
  'import.position.save': 'Save as point',
  'import.position.saved': 'Show saved point',
  'import.position.relay': 'Show to my group',

  'import.skipped': 'Line {lineNumber}: {reason}',
  'import.skipped.unrecognized': 'not an object or a coordinate',
  'import.skipped.missing-field': 'a field is missing',
  'import.skipped.unknown-kind': 'not a point, line or area',
  'import.skipped.missing-name': 'it has no name',
  'import.skipped.invalid-time': 'the time is unreadable',
  'import.skipped.invalid-coordinate': 'a coordinate is unreadable',
  'import.skipped.out-of-range': 'a coordinate is out of range',
  'import.skipped.wrong-vertex-count': 'wrong number of coordinates',
  'import.skipped.cut-off': 'it was cut off',

  'import.warning.image-overlay.one': '{count} image overlay is left out.',
  'import.warning.image-overlay.other': '{count} image overlays are left out.',
  'import.warning.network-link.one':
    '{count} link to another file is not followed.',
  'import.warning.network-link.other':
    '{count} links to other files are not followed.',
  'import.warning.model.one': '{count} 3D model is left out.',
  'import.warning.model.other': '{count} 3D models are left out.',
  'import.warning.polygon-hole.one': '{count} hole in an area is left out.',
  'import.warning.polygon-hole.other': '{count} holes in areas are left out.',
  'import.warning.route-shaping-point.one':
    '{count} road point between waypoints is left out.',
  'import.warning.route-shaping-point.other':
    '{count} road points between waypoints are left out.',
  'import.warning.invalid-coordinate.one':
    '{count} coordinate is not a latitude and longitude, and is left out.',
  'import.warning.invalid-coordinate.other':
    '{count} coordinates are not latitude and longitude, and are left out.',
  'import.warning.no-geometry.one':
    '{count} item without a position is left out.',
  'import.warning.no-geometry.other':
    '{count} items without a position are left out.',
  'import.warning.altitude-omitted.one':
    '{count} object loses its altitude. Only tracks keep it.',
  'import.warning.altitude-omitted.other':
    '{count} objects lose their altitude. Only tracks keep it.',
  'import.warning.note-omitted.one':
    '{count} route or track loses its description.',
  'import.warning.note-omitted.other':
    '{count} routes or tracks lose their description.',
  'import.warning.name-shortened.one':
    '{count} name is shortened to 40 characters.',
  'import.warning.name-shortened.other':
    '{count} names are shortened to 40 characters.',
  'import.warning.note-shortened.one':
    '{count} note is shortened to 500 characters.',
  'import.warning.note-shortened.other':
    '{count} notes are shortened to 500 characters.',
  'import.warning.route-as-line.one':
    '{count} route has over 200 waypoints and becomes a line.',
  'import.warning.route-as-line.other':
    '{count} routes have over 200 waypoints and become lines.',
  'import.warning.object-as-track.one':
    '{count} shape has over 10,000 points and becomes a track.',
  'import.warning.object-as-track.other':
    '{count} shapes have over 10,000 points and become tracks.',

  'import.error.emptyClipboard':
    'Nothing to paste. Copy the message first, or paste it into the field below.',
  'import.error.emptyShare':
    'The other app passed nothing on. Copy the text, or save the file and choose it here.',
  'import.error.nothingFound':
    'There are no objects, routes or tracks in this.',
  'import.error.textTooLarge':
    'This text is over the limit of 1 MB. Ask for it as a file.',
  'import.error.readFailed':
    'Could not read the file. Save it on this phone and choose it here.',
  'import.error.empty': 'This file is empty.',
  'import.error.too-large':
    'This file is over the limit of 25 MB. Export it in smaller parts.',
  'import.error.unknown-format': 'This is not a GPX, KML, KMZ or GeoJSON file.',
  'import.error.invalid-encoding':
    'This file is not saved as UTF-8 text. Save or export it again as UTF-8.',
  'import.error.invalid-xml':
    'This file is damaged or cut off at line {lineNumber}. Export it again.',
  'import.error.invalid-json':
    'This GeoJSON file is damaged or cut off. Export it again.',
  'import.error.invalid-archive':
    'This KMZ file is damaged or cut off. Export it again.',
  'import.error.no-kml-entry':
    'This zip file holds no KML. If it is a map, add it under Offline maps.',
  'import.error.unsupported-projection':
    'This file is not in latitude and longitude. Export it as WGS 84 (EPSG:4326).',
};
