// Expo compiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from '@/constants/colors';

import { readBuildSettings, withRequiredSettings } from './plugins/buildSettings';
import { NATIVE_LOCALES, NATIVE_TEXT } from './plugins/nativeText';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  withoutUnusedIosCapabilities,
} from './plugins/permissions';
import { withAdvanceBasedTextWidth } from './plugins/withAdvanceBasedTextWidth';
import { CAR_PROGUARD_RULES, withCarDisplay } from './plugins/withCarDisplay';
import { withoutCarDisplay } from './plugins/withoutCarDisplay';

const APPLICATION_ID = 'app.vaaro.cng';
const BRAND_COLOR = COLORS.light.primary;

const settings = readBuildSettings(process.env);

const config: ExpoConfig = {
  name: NATIVE_TEXT.en.appName,
  slug: 'vaaro',
  version: '1.0.0',
  scheme: 'vaaro',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: NATIVE_LOCALES,
  android: {
    package: APPLICATION_ID,
    // AsyncStorage holds the sign-in session.
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: NATIVE_TEXT.en.location,
        locationAlwaysAndWhenInUsePermission: NATIVE_TEXT.en.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.androidMapsApiKey }],
    [
      'expo-build-properties',
      { android: settings.isCarDisplayEnabled ? { extraProguardRules: CAR_PROGUARD_RULES } : {} },
    ],
  ],
  extra: { eas: { projectId: settings.easProjectId } },
};

const withCarSetting = settings.isCarDisplayEnabled ? withCarDisplay : withoutCarDisplay;

// Plugins that are applied here edit the native files after those in `plugins`.
const phoneConfig = withoutUnusedIosCapabilities(withAdvanceBasedTextWidth(config));

export default withRequiredSettings(withCarSetting(phoneConfig), settings);
