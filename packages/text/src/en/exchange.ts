export const exchange = {
  'import.title': 'Import',
  'import.pickFile.hint': 'GPX, KML, KMZ or GeoJSON',
  'import.text': 'Text to import',
  'import.text.placeholder': 'A message, a coordinate or a map link',
  'import.text.hint': 'You see what it holds before anything is added.',
  'import.preview': 'Preview',
  'import.added': '{summary} added',
  'import.nothingNew': 'Nothing new to add',
  'import.missingPart': 'Part {numbers} of the message is missing.',
  'import.missingParts':
    'Parts {numbers} are missing. The parts of one message start with the same # code.',
  'import.tagMismatch':
    'This message was cut or changed on the way. Check the list with the sender, or ask for it again.',
  'import.position.note': 'Position of {name} on {time}',
  'import.skipped': 'Line {lineNumber}: {reason}',
  'import.skipped.unrecognized': 'not an object or a coordinate',
  'import.skipped.link-without-coordinate': 'this link has no coordinate',
  'import.skipped.missing-field': 'a field is missing',
  'import.skipped.unknown-kind': 'not a point, line or area',
  'import.skipped.missing-name': 'it has no name',
  'import.skipped.invalid-time': 'the time is unreadable',
  'import.skipped.invalid-coordinate': 'a coordinate is unreadable',
  'import.skipped.out-of-range': 'a coordinate is out of range',
  'import.skipped.wrong-vertex-count': 'wrong number of coordinates',
  'import.skipped.cut-off': 'it was cut off',
  'import.skipped.checksum-mismatch': 'it was cut off or changed',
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
  'import.warning.colour-omitted.one':
    '{count} route or track loses its colour.',
  'import.warning.colour-omitted.other':
    '{count} routes or tracks lose their colour.',
  'import.warning.waypoint-detail-omitted.one':
    '{count} route waypoint keeps only its name and position.',
  'import.warning.waypoint-detail-omitted.other':
    '{count} route waypoints keep only their name and position.',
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
  'import.error.textTooLarge':
    'This text is over the limit of 1 MB. Ask for it as a file.',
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
  'import.error.unsupported-projection':
    'This file is not in latitude and longitude. Export it as WGS 84 (EPSG:4326).',

  'share.file.format': 'File format',
  'share.file.gpx': 'GPX',
  'share.file.gpx.hint': 'Garmin, chart plotters and most map apps',
  'share.file.kml': 'KML',
  'share.file.kml.hint': 'Google Earth and ATAK',
  'share.file.geojson': 'GeoJSON',
  'share.file.geojson.hint': 'CalTopo and GIS programs',
};
