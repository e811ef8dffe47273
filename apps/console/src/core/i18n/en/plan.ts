export const planTexts = {
  'objects.kind.route': 'Route',

  'plan.tools': 'Tools',
  'plan.select': 'Select',
  'plan.pointHint': 'Click the map to place the point.',
  'plan.shapeHint': 'Click to add points. Double-click to finish.',
  'plan.vertexLimit': 'This is the limit of {count} points.',
  'plan.coordinatePlaceholder': 'Type it, or click the map',
  'plan.addVertices': 'Add points',
  'plan.saveHint': 'Save and send to the group',
  'plan.notSaved': 'Not saved yet',
  'plan.editedBy': 'Edited by {name} {age} ago',
  'plan.undone': 'Undone',
  'plan.undoConflict': 'What has been changed again since stays as it is.',
  'plan.empty.title': 'Nothing planned yet',
  'plan.empty.message':
    'Draw with the tools above the map, or drop a GPX, KML, KMZ or GeoJSON file here. Phones get it at once.',

  'exchange.export': 'Export',
  'exchange.download.one': 'Download {count} object',
  'exchange.download.other': 'Download {count} objects',
  'exchange.add.one': 'Add {count} object',
  'exchange.add.other': 'Add {count} objects',
  'exchange.duplicates.one': '{count} duplicate is not added again.',
  'exchange.duplicates.other': '{count} duplicates are not added again.',
  'exchange.moreRemarks': 'And {count} more.',
  'exchange.routeRemark': 'A route is added without its waypoint names.',
  'exchange.trackRemark':
    'A track is added as a simplified line, without times or altitudes.',
  'exchange.pickFile': 'Choose a GPX, KML, KMZ or GeoJSON file',
  'exchange.drop': 'Drop to import',
  'exchange.oneFile': 'Drop one file at a time.',
  'exchange.unreadableFile': 'Could not read this file. Choose it again.',
  'exchange.mapArchive':
    'This zip file holds no KML. If it is a map, upload it under Maps.',
  'exchange.overLimit':
    'This would take the group over its limit of 20,000 objects.',
  'exchange.refused.one':
    '{count} change was not saved. Someone made a later one, or the group has its 20,000 objects.',
  'exchange.refused.other':
    '{count} changes were not saved. Someone made later ones, or the group has its 20,000 objects.',
  'exchange.keepCopy': 'Keep a copy',

  'relay.member': 'Or relay it as the position of',
  'relay.noMember': 'Choose a member',
  'relay.hint': 'Position from {name}, {age} old',
};
