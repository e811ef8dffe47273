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
  'offlineMaps.checking': 'Checking the archive…',
  'offlineMaps.unpacking': 'Unpacking · {percent}%',
  'offlineMaps.cancelling': 'Cancelling…',
  'offlineMaps.installed': '{name} is ready to use offline.',
  'offlineMaps.summary': '{size} · Zoom {minZoom}–{maxZoom}',
  'offlineMaps.northWest': 'North-west',
  'offlineMaps.southEast': 'South-east',
  'offlineMaps.show': 'Show on map',
  'offlineMaps.flipRows': 'Flip rows',
  'offlineMaps.flipRowsHint': 'Map scrambled, or in the wrong place?',
  'offlineMaps.delete': 'Delete {name}',
  'offlineMaps.deleteTitle': 'Delete {name}?',
  'offlineMaps.deleteMessage':
    'This frees {size}. You need the zip to add the map again.',

  'offlineMaps.error.downloadFailed':
    'The download did not finish. Check your coverage and try again.',
  'offlineMaps.error.unreadableFile':
    'Could not read that file. Save it on this phone and pick it again.',
  'offlineMaps.error.corrupt':
    'This is not a valid map archive. It is not a zip, or it is damaged or locked with a password.',
  'offlineMaps.error.empty': 'This is not a valid map archive. It is empty.',
  'offlineMaps.error.no-tiles':
    'This is not a valid map archive. It has no tiles in the form z/x/y.png.',
  'offlineMaps.error.unsafe-path':
    'This is not a valid map archive. It has files that point outside the map.',
  'offlineMaps.error.invalid-tile':
    'This is not a valid map archive. Its tiles are not square PNG or JPEG images.',
  'offlineMaps.error.invalid-metadata':
    'This is not a valid map archive. Its metadata.json is not JSON saved as UTF-8.',
  'offlineMaps.error.multiple-tile-sets':
    'This archive holds several maps. Zip each one on its own.',
  'offlineMaps.error.unsupported-projection':
    'These tiles are not in Web Mercator (EPSG:3857), so they would show in the wrong place.',
  'offlineMaps.error.too-many-entries':
    'This archive is over the limit of 500,000 files. Split it into smaller areas.',
  'offlineMaps.error.insufficientStorage':
    'Not enough storage. This map needs {required}, and {free} is free.',
};
