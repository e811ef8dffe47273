export const offlineMaps = {
  'offlineMaps.title': 'Offline maps',
  'offlineMaps.noneActive': 'None in use',
  'offlineMaps.count.one': '{count} map',
  'offlineMaps.count.other': '{count} maps',
  'offlineMaps.add': 'Add a map',
  'offlineMaps.empty.title': 'No offline maps yet',
  'offlineMaps.empty.message':
    'Add a zip of map tiles (z/x/y.png) from your files, and the map works without coverage.',
  'offlineMaps.groupMaps': 'From your group',
  'offlineMaps.groupMapsUnavailable':
    'Cannot check for your group’s maps right now.',
  'offlineMaps.download': 'Download {name}',
  'offlineMaps.downloading': 'Downloading · {percent}%',
  'offlineMaps.unpacking': 'Unpacking · {percent}%',
  'offlineMaps.cancelling': 'Cancelling…',
  'offlineMaps.installed': '{name} is ready to use offline.',
  'offlineMaps.northWest': 'North-west',
  'offlineMaps.southEast': 'South-east',
  'offlineMaps.deleteMessage':
    'This frees {size}. You need the zip to add the map again.',

  'offlineMaps.error.downloadFailed':
    'The download did not finish. Check your coverage and try again.',
  'offlineMaps.error.unreadableFile':
    'Could not read that file. Save it on this phone and pick it again.',
  'offlineMaps.error.insufficientStorage':
    'Not enough storage. This map needs {required}, and {free} is free.',
};
