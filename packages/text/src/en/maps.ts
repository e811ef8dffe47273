export const maps = {
  'map.layers': 'Layers',
  'map.scale': 'Scale: {length}',
  'map.onlineMap': 'Online map',
  'map.baseLayer.terrain': 'Terrain',
  'map.baseLayer.satellite': 'Satellite',
  'map.baseLayer.none': 'Off',

  'offlineMaps.checking': 'Checking the archive…',
  'offlineMaps.summary': '{size} · Zoom {minZoom}–{maxZoom}',
  'offlineMaps.show': 'Show on map',
  'offlineMaps.flipRows': 'Flip rows',
  'offlineMaps.flipRowsHint': 'Map scrambled, or in the wrong place?',
  'offlineMaps.delete': 'Delete {name}',
  'offlineMaps.deleteTitle': 'Delete {name}?',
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
    'This is not a valid map archive. Its metadata.json is not JSON saved as UTF-8, or has a scheme other than xyz or tms.',
  'offlineMaps.error.multiple-tile-sets':
    'This archive holds several maps. Zip each one on its own.',
  'offlineMaps.error.unsupported-projection':
    'These tiles are not in Web Mercator (EPSG:3857), so they would show in the wrong place.',
  'offlineMaps.error.too-many-entries':
    'This archive is over the limit of 500,000 files. Split it into smaller areas.',
};
