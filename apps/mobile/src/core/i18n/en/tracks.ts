export const tracks = {
  'tracks.title': 'Tracks',
  'tracks.count.one': '1 track',
  'tracks.count.other': '{count} tracks',
  'tracks.pointCount.one': '1 point',
  'tracks.pointCount.other': '{count} points',
  'tracks.defaultName': 'Track {time}',
  'tracks.status.recording': 'Recording',
  'tracks.status.paused': 'Recording paused',
  'tracks.row.timed': '{distance} · {duration} · {date}',
  'tracks.row.untimed': '{distance} · {date}',
  'tracks.show': 'Show on map',
  'tracks.hide': 'Hide track',
  'tracks.deleted': '{name} deleted',
  'tracks.empty.title': 'No tracks yet',
  'tracks.empty.message':
    'Record where you go, to find your way back or to show what you covered. It works with the screen off.',

  'tracks.recorder.start': 'Record track',
  'tracks.recorder.pause': 'Pause recording',
  'tracks.recorder.resume': 'Resume recording',
  'tracks.recorder.stop': 'Stop recording',
  'tracks.recorder.pausedAt': 'Paused at {duration}',
  'tracks.recorder.ofLimit': 'of {limit}',
  'tracks.recorder.figures': '{distance} · {points}',
  'tracks.recorder.limit':
    'Recording. The free version stops and saves at {limit}.',
  'tracks.recorder.noFix': 'No GPS for {duration}. Move to open sky.',
  'tracks.recorder.inaccurate':
    'GPS too weak to record for {duration}. Move to open sky.',
  'tracks.recorder.gapEnded':
    'GPS is back. Your track has a gap of {duration}.',
  'tracks.recorder.stopped': 'Recording stopped',
  'tracks.recorder.saved': 'Track saved',
  'tracks.recorder.openSaved': 'View',

  'tracks.stop.title': 'Stop recording?',
  'tracks.stop.message':
    'The track is saved and cannot be continued. For a break, pause instead.',
  'tracks.stop.confirm': 'Stop and save',

  'tracks.recovery.message': 'Recording was interrupted. Your track is saved.',
  'tracks.recovery.resume': 'Resume',
  'tracks.recovery.finish': 'Finish',

  'tracks.details.title': 'Track',
  'tracks.details.name': 'Name',
  'tracks.details.distance': 'Distance',
  'tracks.details.duration': 'Time',
  'tracks.details.speed': 'Average speed',
  'tracks.details.points': 'Points',
  'tracks.details.unknown': 'Unknown',

  'tracks.altitude.title': 'Altitude',
  'tracks.altitude.chart': 'Altitude along the track',
  'tracks.altitude.ascentM': 'Ascent',
  'tracks.altitude.descentM': 'Descent',
  'tracks.altitude.maxAltitudeM': 'Highest',
  'tracks.altitude.minAltitudeM': 'Lowest',
  'tracks.altitude.none': 'This track has too few altitudes for a profile.',

  'tracks.missing.title': 'Track not found',
  'tracks.missing.message': 'It may have been deleted.',
  'tracks.missing.action': 'See all tracks',

  'tracks.error.invalidName': 'Enter a name of 1 to 40 characters.',
  'tracks.error.loadFailed': 'Could not read this track. Try again.',
  'tracks.error.noPoints': 'This track has no points to show.',
};
