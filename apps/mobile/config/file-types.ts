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

export const FILE_INTENT_FILTERS = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({
      scheme: 'content',
      mimeType,
    })),
  },
];

export const FILE_INFO_PLIST = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Map data',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [...FILE_TYPES.map(({ uti }) => uti), 'public.json'],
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
};

export const INCOMING_SHARE_OPTIONS = {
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
};
