export const monitorTexts = {
  'connection.unsentCount.one': '{count} change is waiting to send.',
  'connection.unsentCount.other': '{count} changes are waiting to send.',
  'connection.storageFailed':
    'This browser’s storage is full or blocked. Keep this page open until your changes are sent.',

  'team.tracker': 'Tracker',
  'team.noPosition': 'No position',
  'team.nonReporting': 'Only those not reporting ({count})',
  'team.batteryWas': 'Battery was at {battery}',
  'team.stationary': 'Not moving',
  'team.positionAge': 'Position from {age} ago',
  'team.lastContact': 'Last contact {time}',
  'team.fixTime': 'Time',
  'team.motion': 'Speed',
  'team.relay': 'By SMS through',
  'team.copyCoordinate': 'Copy coordinate',
  'team.empty.title': 'Only you so far',
  'team.empty.message':
    'People appear on the map once they join in the phone app and share their position.',

  'alert.list': 'Emergencies',
  'alert.title': 'Emergency: {name}',
  'alert.detail': '{age} ago · {position}',
  'alert.show': 'Show',
  'alert.resolve': 'Resolve',
  'alert.resolveTitle': 'Is {name} taken care of?',
  'alert.resolveMessage': 'The alert and its marker go from everyone’s map.',
  'alert.resolveConfirm': 'End the alert',
  'alert.resolved': 'The alert of {name} has ended',

  'search.label': 'Name or coordinate',
  'search.results': 'Results',
  'search.addPoint': 'Add a point here',
  'search.noMatch':
    'Try another name, or a coordinate in degrees, MGRS or UTM, or a map link.',

  'camera.zoomIn': 'Zoom in',
  'camera.zoomOut': 'Zoom out',
  'camera.showEverything': 'Show everything',
  'camera.changeFormat': 'Change the coordinate format',

  'replay.title': 'Replay',
  'replay.play': 'Play',
  'replay.pause': 'Pause',
  'replay.time': 'Time',
  'replay.now': 'Now',
  'replay.speed': 'Replay speed',
  'replay.period': 'Period',
  'replay.period.1': 'Last hour',
  'replay.period.6': 'Last 6 h',
  'replay.period.24': 'Last 24 h',
  'replay.period.168': 'Last 7 d',
  'replay.period.720': 'Last 30 d',
  'replay.heading': 'Replay · {time}',
  'replay.hint': 'Positions are not live. Objects are as they are now.',
  'replay.loading': 'Loading positions…',
  'replay.noPositions': 'There are no positions in this period.',
  'replay.noPositionsAtTime': 'Nobody reported a position around this time.',
  'replay.history': 'History',
  'replay.exportGpx': 'Export GPX',

  'layers.grid': 'MGRS grid',
  'layers.history': 'Trails',
  'layers.historyOfAll': 'Everyone’s last 30 minutes',
  'layers.historyOfSelection': 'The last 30 minutes of whoever you select',
  'layers.naturalEarth': 'Made with Natural Earth',
  'layers.noMapInView': 'No detailed map here: see Maps',
  'layers.noOnlineMap':
    'This server has no online map. Beyond the group’s maps you see rough country outlines.',
  'layers.onlineMapFailed':
    'Google’s map did not load. Check your connection, or ask whoever runs the server to check its key.',

  'groupMaps.title': 'Group maps',
  'groupMaps.empty.title': 'No group maps yet',
  'groupMaps.empty.message':
    'A leader uploads a zip of map tiles (z/x/y.png) once. It shows here, and every phone can download it.',
  'groupMaps.upload': 'Upload a map',
  'groupMaps.uploading': 'Uploading · {percent}%',
  'groupMaps.uploaded': '{name} is ready. Phones find it under Offline maps.',
  'groupMaps.flipMessage':
    'Some tools count tile rows from the south. Flipping corrects that here, and on phones that download the map from now on.',
  'groupMaps.deleteMessage':
    'Nobody can download it any more. Phones that have it keep their copy.',
  'groupMaps.error.interrupted':
    'The upload did not finish. Check your connection and try again.',
  'groupMaps.error.proxyLimit':
    'This file is over the server’s upload limit. Ask whoever runs the server to raise it.',
};
