import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

/** Only the development variant may reach the network, which it needs for Metro. */
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.collinear.dev' : 'app.collinear';

const BRAND_BACKGROUND = '#1B2027';
const ICON_DIRECTORY = './Frontend/assets/icons';

const CAMERA_PURPOSE = 'Collinear uses the camera to scan a machine’s QR code and to photograph it for a report.';
// App Store review asks for this text, because the camera library links the microphone API.
const MICROPHONE_PURPOSE = 'Collinear does not record sound and never asks for the microphone.';

const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const BLOCKED_PERMISSIONS = ['RECORD_AUDIO', ...(isDevelopment ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW'])];

const config: ExpoConfig = {
  name: isDevelopment ? 'Collinear Dev' : 'Collinear',
  slug: 'collinear',
  scheme: 'collinear',
  version,
  icon: `${ICON_DIRECTORY}/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`, backgroundColor: BRAND_BACKGROUND },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { root: './Frontend/app', sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      { image: `${ICON_DIRECTORY}/splash-icon.png`, imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Collinear uses Bluetooth to read your laser kit and dial indicators.',
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
        photosPermission: 'Collinear adds the photo or logo that you choose to a machine or a report.',
      },
    ],
    'expo-localization',
    'expo-sqlite',
    'expo-status-bar',
    'expo-video',
  ],
};

/** With a right-to-left system language, Android would mirror every row: 9 and 3 o'clock, front and rear feet. */
function withLeftToRightLayout(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
}

export default withLeftToRightLayout(config);
