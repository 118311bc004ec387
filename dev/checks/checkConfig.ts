/** Asserts the privacy and layout settings of the Android manifest and iOS property list that the config plugins produce. */
import assert from 'node:assert/strict';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import easConfig from '../../eas.json';
import { runExpo } from '../runExpo';

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: { android: { manifest: AndroidConfig.Manifest.AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
};

const RELEASE_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];
const PURPOSE_NAMES = ['BluetoothAlways', 'Camera', 'Microphone', 'PhotoLibrary'];

function checkAndroid(config: IntrospectedConfig, isDevelopment: boolean): void {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }): Record<string, string | undefined> => $);
  const listPermissions = (isBlocked: boolean): (string | undefined)[] =>
    permissions
      .filter((attributes) => (attributes['tools:node'] === 'remove') === isBlocked)
      .map((attributes) => attributes['android:name']?.replace('android.permission.', ''))
      .sort();

  assert.deepEqual(
    listPermissions(false),
    [...RELEASE_PERMISSIONS, ...(isDevelopment ? DEVELOPMENT_PERMISSIONS : [])].sort(),
  );
  assert.deepEqual(listPermissions(true), ['RECORD_AUDIO', ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS)].sort());
  const scanPermission = permissions.find((attributes) => attributes['android:name']?.endsWith('BLUETOOTH_SCAN'));
  assert.equal(scanPermission?.['android:usesPermissionFlags'], 'neverForLocation');
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
  assert.equal(manifest.application[0].$['android:supportsRtl'], 'false');
  assert.deepEqual(
    manifest['uses-permission-sdk-23']?.map(({ $ }) => $),
    ['COARSE', 'FINE'].map((precision) => ({
      'android:name': `android.permission.ACCESS_${precision}_LOCATION`,
      'android:maxSdkVersion': '30',
    })),
  );
}

function checkIos(config: IntrospectedConfig): void {
  const { infoPlist } = config._internal.modResults.ios;
  for (const name of PURPOSE_NAMES) assert.match(String(infoPlist[`NS${name}UsageDescription`]), /^Collinear /);
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);

  const privacyManifest = config.ios?.privacyManifests;
  assert.equal(privacyManifest?.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.deepEqual(
    privacyManifest.NSPrivacyAccessedAPITypes?.map((entry) => entry.NSPrivacyAccessedAPIType).sort(),
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      (name) => `NSPrivacyAccessedAPICategory${name}`,
    ),
  );
}

for (const variant of ['', 'development']) {
  const output = runExpo(['config', '--type', 'introspect', '--json'], { APP_VARIANT: variant });
  const config = JSON.parse(output) as IntrospectedConfig;
  checkAndroid(config, variant === 'development');
  checkIos(config);
  console.log(`${config.name}: permissions, backup setting and privacy manifest are as expected`);
}

const profilesWithVariant = Object.entries(easConfig.build).filter(([, profile]) =>
  JSON.stringify(profile).includes('APP_VARIANT'),
);
assert.deepEqual(
  profilesWithVariant.map(([name]) => name),
  ['development'],
);
