import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { DEMO_SIGNING_KEYS } from '../../dev/demo/demo-sales';
import { copyProjects, EXPO_TIMEOUT_MS, runExpo } from './expo-project';

const root = copyProjects();
const project = path.join(root, 'apps/mobile');

function readProjectFile(relativePath) {
  return readFileSync(path.join(project, relativePath), 'utf8');
}

beforeAll(async () => {
  writeFileSync(path.join(project, 'firebase-android.json'), '{}');
  writeFileSync(path.join(project, 'firebase-ios.plist'), plist.build({}));
  await runExpo(project, ['prebuild', '--no-install'], {
    DEFAULT_SERVER_URL: 'https://northing.test',
    FIREBASE_ANDROID_FILE: './firebase-android.json',
    FIREBASE_IOS_FILE: './firebase-ios.plist',
    GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
    LICENCE_PUBLIC_KEY: DEMO_SIGNING_KEYS.publicKey,
  });
}, EXPO_TIMEOUT_MS);
afterAll(() => rmSync(root, { recursive: true }));

describe('the Android manifest', () => {
  let manifest;

  beforeAll(async () => {
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(project, 'android/app/src/main/AndroidManifest.xml')
    ));
  });

  it('requests only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it.each(['bluetooth', 'camera', 'camera.autofocus'])(
    'does not require the %s hardware',
    (feature) => {
      expect(manifest['uses-feature']).toContainEqual({
        $: {
          'android:name': `android.hardware.${feature}`,
          'android:required': 'false',
        },
      });
    }
  );

  it.each([
    ['android:allowBackup', 'false'],
    ['android:usesCleartextTraffic', 'true'],
  ])('sets %s to %s', (attribute, expected) => {
    expect(manifest.application[0].$[attribute]).toBe(expected);
  });

  it.each([
    ['com.google.android.geo.API_KEY', 'android-map-key'],
    ['firebase_analytics_collection_enabled', 'false'],
    ['firebase_messaging_auto_init_enabled', 'false'],
  ])('has the metadata %s = %s', (name, value) => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': value },
    });
  });

  it.each([
    { 'android:scheme': 'northing' },
    { 'android:scheme': 'content', 'android:mimeType': 'application/gpx+xml' },
    { 'android:mimeType': 'text/plain' },
  ])('has an intent filter for %j', (attributes) => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data }) => data)).toContainEqual({
      $: attributes,
    });
  });
});

describe('Info.plist', () => {
  let info;

  beforeAll(() => {
    info = plist.parse(readProjectFile('ios/Northing/Info.plist'));
  });

  it('has a text of our own for each permission', () => {
    const texts = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription')
    );
    const ownText = expect.stringMatching(/^Northing /);

    expect(Object.fromEntries(texts)).toEqual({
      NSBluetoothAlwaysUsageDescription: ownText,
      NSCameraUsageDescription: ownText,
      NSLocalNetworkUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMotionUsageDescription: ownText,
    });
  });

  it('has location as its only background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['location']);
  });

  it('allows cleartext traffic only on the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares that its encryption is exempt from export rules', () => {
    expect(info.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('uses the scene life cycle', () => {
    expect(info).toHaveProperty('UIApplicationSceneManifest');
  });

  it('opens GPX files', () => {
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
      'com.topografix.gpx'
    );
  });
});

it.each(['Northing', 'expo-sharing-extension'])(
  'copies the privacy manifest into the target %s once',
  (targetName) => {
    const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project);
    const phases = xcodeProject.hash.project.objects.PBXResourcesBuildPhase;

    const manifests = xcodeProject
      .pbxTargetByName(targetName)
      .buildPhases.flatMap(({ value }) => phases[value]?.files ?? [])
      .filter(({ comment }) => comment.startsWith('PrivacyInfo.xcprivacy'));

    expect(manifests).toHaveLength(1);
  }
);

it('has no push entitlement', () => {
  expect(readProjectFile('ios/Northing/Northing.entitlements')).not.toContain(
    'aps-environment'
  );
});

it.each([
  ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
  ['android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', '<monochrome'],
  ['ios/Northing.xcodeproj/project.pbxproj', 'SOURCEMAP_FILE'],
  ['ios/Northing/AppDelegate.swift', 'FirebaseApp.configure()'],
  ['ios/Northing/AppDelegate.swift', 'provideAPIKey("ios-map-key")'],
  ['ios/Northing/PrivacyInfo.xcprivacy', 'DataTypePreciseLocation'],
  ['ios/Podfile', "pod 'react-native-maps/Google'"],
  ['ios/Podfile', '$RNFirebaseDisableSPM = true'],
  ['ios/Podfile.properties.json', '"ios.useFrameworks": "static"'],
])('%s contains %s', (relativePath, expected) => {
  expect(readProjectFile(relativePath)).toContain(expected);
});
