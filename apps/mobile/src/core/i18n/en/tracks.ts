export const tracks = {
  'tracks.deleted': '{name} deleted',

  'tracks.error.loadFailed': 'Could not read this track. Try again.',
  'tracks.error.noPoints': 'This track has no points to show.',
};
