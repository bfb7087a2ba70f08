import { withPodfile, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

const CAR_PACKAGES = [
  '@iternio/react-native-auto-play',
  'react-native-nitro-modules',
  'car-bridge',
];

/** List elements that are valid in both Ruby and Groovy. */
const PACKAGE_LIST = CAR_PACKAGES.map((name) => `'${name}'`).join(', ');

/**
 * Excludes the car display's native code from Expo's and React Native's autolinking. The exclusion
 * is written into the generated projects, so it holds in whatever shell they are built later.
 */
export const withoutCarDisplay: ConfigPlugin = (config) => {
  config = withPodfile(config, (modConfig) => {
    replaceText(modConfig.modResults, {
      'use_expo_modules!': `use_expo_modules!(exclude: [${PACKAGE_LIST}])`,
      'use_native_modules!(config_command)': `use_native_modules!(config_command + ['--exclude', ${PACKAGE_LIST}])`,
    });
    return modConfig;
  });
  return withSettingsGradle(config, (modConfig) => {
    replaceText(modConfig.modResults, {
      'expoAutolinking.useExpoModules()': `expoAutolinking.exclude = [${PACKAGE_LIST}]\nexpoAutolinking.useExpoModules()`,
      'expoAutolinking.rnConfigCommand': `expoAutolinking.rnConfigCommand + ['--exclude', ${PACKAGE_LIST}]`,
    });
    return modConfig;
  });
};

/** Skips a replacement that an earlier prebuild has made. */
function replaceText(
  file: { path: string; contents: string },
  replacements: Record<string, string>,
): void {
  for (const [original, replacement] of Object.entries(replacements)) {
    if (file.contents.includes(replacement)) continue;
    if (!file.contents.includes(original)) {
      throw new Error(
        `Cannot exclude the car display: ${file.path} does not contain "${original}".`,
      );
    }
    file.contents = file.contents.replace(original, replacement);
  }
}
