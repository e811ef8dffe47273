export const qrScanner = {
  'qrScanner.hint': 'Point the camera at the QR code.',
  'qrScanner.typeInstead': 'Type it instead',
  'qrScanner.denied.title': 'Scanning needs the camera',
  'qrScanner.denied.message':
    'Northing uses the camera only to read the code. It keeps no picture.',
  'qrScanner.blocked.title': 'Camera access is off',
  'qrScanner.blocked.message':
    'Allow the camera for Northing in your phone’s settings, then come back.',
  'qrScanner.failed.title': 'The camera did not start',
  'qrScanner.failed.message':
    'Close other apps that use the camera, and try again.',
};
