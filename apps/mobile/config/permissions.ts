/** The reasons that iOS shows in its permission dialogs. */
export const PERMISSION_TEXTS = {
  bluetooth: 'Northing receives readings from your laser range finder.',
  camera: 'Northing scans the QR codes of invites and licence keys.',
  localNetwork: 'Northing connects to your team’s server on this network.',
  location:
    'Northing shows your position on the map, records your tracks and guides you along routes. Your group sees it only while you share it.',
  // expo-location links Core Motion, and the App Store then requires a text.
  motion: 'Northing does not use your motion and fitness activity.',
};

/** The permissions that no plugin adds. */
export const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  // The task manager delivers locations as persisted jobs, which need it.
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

/** Declared by Expo's template or a library for calls that the app never makes. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
