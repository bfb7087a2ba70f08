import { existsSync } from 'node:fs';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { createExpoProject } from './expoProject';

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const projects = {
  on: createExpoProject(),
  off: createExpoProject({ CAR_DISPLAY_ENABLED: 'false' }),
};
const configs = {};
let libraryManifests;

beforeAll(async () => {
  configs.on = await projects.on.introspectConfig();
  configs.off = await projects.off.introspectConfig();
  const manifestPaths = (await projects.on.listLinkedPackages('android')).map(getManifestPath);
  libraryManifests = await Promise.all(
    manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}, 180_000);

function getManifestPath(packageName) {
  // The car library's Gradle script selects this manifest for the `poi` category.
  const suffix = packageName === '@iternio/react-native-auto-play' ? '-nonnav' : '';
  return `node_modules/${packageName}/android/src/main/AndroidManifest${suffix}.xml`;
}

/** The result of Gradle's manifest merger: every declared permission that is not marked removed. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

function getCarCategory({ android }) {
  return android.gradleProperties.find(
    ({ key }) => key === 'ReactNativeAutoPlay_androidAutoAppCategory',
  )?.value;
}

describe.each(['on', 'off'])('with the car display %s', (variant) => {
  it('has exactly the expected Android permissions after merging the library manifests', () => {
    expect(mergePermissions(libraryManifests)).toContain('android.permission.RECORD_AUDIO');
    expect(mergePermissions([configs[variant].android.manifest, ...libraryManifests])).toEqual(
      EXPECTED_PERMISSIONS,
    );
  });

  it('turns Android backup off', () => {
    const [application] = configs[variant].android.manifest.manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('takes the Android Maps key from the environment', () => {
    const { manifest } = configs[variant].android;
    const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
    expect(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBe(
      'test-maps-key',
    );
  });

  it('has iOS purpose strings only for location and the development launcher', () => {
    const keys = Object.keys(configs[variant].ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has location as its only iOS background mode', () => {
    expect(configs[variant].ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });
});

describe('by default', () => {
  it('has CarPlay fuelling as its only entitlement', () => {
    expect(configs.on.ios.entitlements).toEqual({ 'com.apple.developer.carplay-fueling': true });
  });

  it("declares a phone scene and a CarPlay scene with the car library's delegates", () => {
    const buildScenes = (UISceneClassName, UISceneDelegateClassName) => [
      expect.objectContaining({ UISceneClassName, UISceneDelegateClassName }),
    ];
    expect(configs.on.ios.infoPlist.UIApplicationSceneManifest).toEqual({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: buildScenes(
          'UIWindowScene',
          'WindowApplicationSceneDelegate',
        ),
        CPTemplateApplicationSceneSessionRoleApplication: buildScenes(
          'CPTemplateApplicationScene',
          'HeadUnitSceneDelegate',
        ),
      },
    });
  });

  it('turns off bounds-based text width for every Android text view', () => {
    const getStyle = (name) =>
      AndroidConfig.Styles.getStylesGroupAsObject(configs.on.android.styles, { name });
    expect(getStyle('AppTheme')['android:textViewStyle']).toBe('@style/AppTextView');
    expect(getStyle('AppTextView')).toEqual({ 'android:useBoundsForWidth': 'false' });
  });

  it('is a point-of-interest app on Android Auto', () => {
    expect(getCarCategory(configs.on)).toBe('poi');
  });
});

it('has no entitlement, scene or car category with CAR_DISPLAY_ENABLED=false', () => {
  expect(configs.off.ios.entitlements).toEqual({});
  expect(configs.off.ios.infoPlist).not.toHaveProperty('UIApplicationSceneManifest');
  expect(getCarCategory(configs.off)).toBeUndefined();
});
