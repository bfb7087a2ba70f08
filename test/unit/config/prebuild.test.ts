import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createExpoProject } from './expoProject';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const CAR_PACKAGES = [
  '@iternio/react-native-auto-play',
  'react-native-nitro-modules',
  'car-bridge',
];

const MISSING_SETTINGS = { EXPO_PUBLIC_SIGN_IN_URL: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

describe('native projects generated with CAR_DISPLAY_ENABLED=false', () => {
  const project = createExpoProject({ CAR_DISPLAY_ENABLED: 'false' });
  const packageList = `'${CAR_PACKAGES.join("', '")}'`;
  beforeAll(async () => void (await project.runPrebuild()));

  it.each([
    ['ios/Podfile', `use_expo_modules!(exclude: [${packageList}])`],
    ['ios/Podfile', `use_native_modules!(config_command + ['--exclude', ${packageList}])`],
    ['android/settings.gradle', `expoAutolinking.exclude = [${packageList}]`],
    [
      'android/settings.gradle',
      `(expoAutolinking.rnConfigCommand + ['--exclude', ${packageList}])`,
    ],
  ])('%s contains %s', (path, expectedText) => {
    expect(project.readFile(path)).toContain(expectedText);
  });

  it.each(['android', 'ios'])(
    'that exclusion unlinks exactly the car packages on %s',
    async (platform) => {
      const allNames = await project.listLinkedPackages(platform);
      const remainingNames = await project.listLinkedPackages(platform, CAR_PACKAGES);
      const unlinkedNames = allNames.filter((name) => !remainingNames.includes(name));
      expect(new Set(unlinkedNames)).toEqual(new Set(CAR_PACKAGES));
    },
  );

  it.each([
    ['en', 'Vaaro'],
    ['gu', 'વારો'],
    ['hi', 'वारो'],
  ])('have the app name and both purpose strings in %s', (language, appName) => {
    const androidStrings = project.readFile(
      `android/app/src/main/res/values-b+${language}/strings.xml`,
    );
    const iosLines = project
      .readFile(`ios/Vaaro/Supporting/${language}.lproj/InfoPlist.strings`)
      .split('\n');
    expect(androidStrings).toContain(appName);
    expect(iosLines.filter((line) => line.includes(appName))).toHaveLength(3);
  });
});

describe('settings', () => {
  const storeBuild = createExpoProject(MISSING_SETTINGS);
  const developmentBuild = createExpoProject({ ...MISSING_SETTINGS, DEVELOPMENT_BUILD: 'true' });
  const misspelledBuild = createExpoProject({ CAR_DISPLAY_ENABLED: 'off' });

  it('an Android store build names every missing setting', async () => {
    await expect(storeBuild.runPrebuild('android')).rejects.toThrow(
      'Missing environment variables: EXPO_PUBLIC_SIGN_IN_URL, GOOGLE_MAPS_ANDROID_API_KEY.',
    );
  });

  it('an iOS store build needs no Maps key', async () => {
    await expect(storeBuild.runPrebuild('ios')).rejects.toThrow(
      'Missing environment variables: EXPO_PUBLIC_SIGN_IN_URL.',
    );
  });

  it('an Android development build needs only the Maps key', async () => {
    await expect(developmentBuild.runPrebuild('android')).rejects.toThrow(
      'Missing environment variables: GOOGLE_MAPS_ANDROID_API_KEY.',
    );
  });

  it('rejects a flag that is neither true nor false', async () => {
    await expect(misspelledBuild.runPrebuild()).rejects.toThrow(
      'CAR_DISPLAY_ENABLED must be "true" or "false"; received "off".',
    );
  });
});
