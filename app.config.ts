import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Collinear',
  slug: 'collinear',
  scheme: 'collinear',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.collinear', supportsTablet: true },
  android: { package: 'app.collinear' },
  plugins: [['expo-router', { root: './Frontend/app' }]],
};

export default config;
