import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';
const SHARE_EXTENSION_TARGET = 'expo-sharing-extension';

/** Apple's codes for why the app and its libraries call each API. */
const REASONS_BY_API = {
  // Checks the space before a write, and shows it in the field check.
  DiskSpace: ['E174.1', '85F4.1'],
  // Reads it from own files, and from files that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Measures elapsed time.
  SystemBootTime: ['35F9.1'],
  // Stores own values, and passes a share from the extension to the app.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** What a server receives. Google Maps and Firebase declare their own data. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'OtherDataTypes',
  'OtherUserContent',
  'PreciseLocation',
  'PurchaseHistory',
  'UserID',
];

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(
    ([api, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
    ],
  })),
};

interface XcodeReference {
  readonly value: string;
  readonly comment: string;
}

/**
 * Copies the manifest into the share extension too. The App Store requires one
 * in each bundle that uses `UserDefaults`, and expo-sharing adds none.
 */
export const withExtensionPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const { modResults: project, modRequest } = projectConfig;
    const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
    const resources: XcodeReference[] = project
      .pbxTargetByName(SHARE_EXTENSION_TARGET)
      .buildPhases.map(({ value }: XcodeReference) => resourcePhases[value])
      .find(Boolean).files;
    if (resources.some(isManifest)) return projectConfig;

    const appFiles = project.pbxGroupByName(modRequest.projectName).children;
    const uuid = project.generateUuid();
    project.addToPbxBuildFileSection({
      uuid,
      fileRef: appFiles.find(isManifest).value,
      basename: MANIFEST_FILE_NAME,
      group: 'Resources',
    });
    resources.push({
      value: uuid,
      comment: `${MANIFEST_FILE_NAME} in Resources`,
    });
    return projectConfig;
  });

function isManifest({ comment }: XcodeReference): boolean {
  return comment.startsWith(MANIFEST_FILE_NAME);
}
