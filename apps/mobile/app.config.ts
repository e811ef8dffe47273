import type { ExpoConfig } from 'expo/config';

const {
  DEFAULT_SERVER_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  LICENCE_PUBLIC_KEY,
} = process.env;

/** The files that the Import screen opens. `uti` identifies a type on iOS. */
const FILE_TYPES = [
  {
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  },
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
  },
  {
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    uti: 'com.google.earth.kmz',
  },
  {
    extension: 'geojson',
    mimeType: 'application/geo+json',
    uti: 'public.geojson',
  },
];

// Android has no built-in type for GPX or GeoJSON, so apps use generic ones.
const ANDROID_MIME_TYPES = [
  ...FILE_TYPES.map(({ mimeType }) => mimeType),
  'application/gpx',
  'application/json',
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

const config: ExpoConfig = {
  name: 'Northing',
  slug: 'northing',
  version: '0.1.0',
  scheme: 'northing',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  android: {
    package: 'app.northing',
    // A backup would copy positions and map tiles to a third party.
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // The task manager delivers locations as persisted jobs, which need it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  ios: {
    bundleIdentifier: 'app.northing',
    supportsTablet: true,
    // Lets an emergency alert break through a Focus mode.
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Map data',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            ...FILE_TYPES.map(({ uti }) => uti),
            'public.json',
          ],
        },
      ],
      // The system then copies an opened file into the app's inbox.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: FILE_TYPES.map(
        ({ extension, mimeType, uti }) => ({
          UTTypeIdentifier: uti,
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': [extension],
            'public.mime-type': [mimeType],
          },
        })
      ),
      NSLocalNetworkUsageDescription:
        'Northing connects to your team’s server on this network.',
    },
  },
  plugins: [
    'expo-router',
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Northing receives readings from your laser range finder.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Northing scans the QR codes of invites and licence keys.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', ...ANDROID_MIME_TYPES],
        },
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsFileWithMaxCount: 1,
          },
        },
      },
    ],
    ['expo-splash-screen', { backgroundColor: '#0E5A47' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Northing shows your position on the map, records your tracks and guides you along routes.',
        // Updates start while the app is visible, so "when in use" is enough.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        // parseServerAddress restricts cleartext traffic to private hosts.
        android: { usesCleartextTraffic: true },
        // Xcode 27 requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  // Read by src/core/build-config.ts.
  extra: {
    defaultServerUrl: DEFAULT_SERVER_URL,
    licencePublicKey: LICENCE_PUBLIC_KEY,
    hasMapKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
  },
};

export default config;
