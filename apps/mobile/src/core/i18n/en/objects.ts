export const objects = {
  'objects.kind.point': 'Point',
  'objects.kind.line': 'Line',
  'objects.kind.area': 'Area',
  'objects.added': '{name} added',
};
