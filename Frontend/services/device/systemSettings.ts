import { Linking, Platform } from 'react-native';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  /** iOS has a public link only to the app's own page, and opens that for every `page`. */
  openPage: (page: SettingsPage) => Promise<void>;
}

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const nativeSystemSettings: SystemSettings = {
  openPage: (page) =>
    Platform.OS === 'android' && page !== 'app' ? Linking.sendIntent(ANDROID_INTENTS[page]) : Linking.openSettings(),
};
