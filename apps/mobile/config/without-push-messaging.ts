import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** expo-notifications links Firebase Messaging, which would register the phone. */
const withoutMessagingRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    for (const name of [
      'firebase_analytics_collection_enabled',
      'firebase_messaging_auto_init_enabled',
    ]) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifestConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** expo-task-manager adds `fetch`, and App Review rejects an unused mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location'];
    return plistConfig;
  });

/** Removes what libraries add for remote content. Notifications are local. */
export const withoutPushMessaging: ConfigPlugin = (config) =>
  withoutMessagingRegistration(
    withoutPushEntitlement(withoutBackgroundFetch(config))
  );
