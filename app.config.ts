import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vaaro',
  slug: 'vaaro',
  version: '1.0.0',
  scheme: 'vaaro',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: { package: 'app.vaaro.cng' },
  ios: { bundleIdentifier: 'app.vaaro.cng' },
};

export default config;
