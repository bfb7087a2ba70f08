import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { assertVariablesSet, PUBLIC_VARIABLES } from '@/lib/environment';

interface BuildSettings {
  isCarDisplayEnabled: boolean;
  isDevelopmentBuild: boolean;
  androidMapsApiKey: string | undefined;
  easProjectId: string | undefined;
}

export function readBuildSettings(env: NodeJS.ProcessEnv): BuildSettings {
  return {
    isCarDisplayEnabled: readFlag(env, 'CAR_DISPLAY_ENABLED', true),
    isDevelopmentBuild: readFlag(env, 'DEVELOPMENT_BUILD', false),
    androidMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY || undefined,
    easProjectId: env.EAS_PROJECT_ID || undefined,
  };
}

/** Stops `expo prebuild`, and so every native build, when a setting that it needs is missing. */
export const withRequiredSettings: ConfigPlugin<BuildSettings> = (config, settings) => {
  // A development build contains no JavaScript bundle; Metro serves it one.
  const bundleVariables = settings.isDevelopmentBuild ? {} : PUBLIC_VARIABLES;
  const variablesByPlatform = {
    android: { ...bundleVariables, GOOGLE_MAPS_ANDROID_API_KEY: settings.androidMapsApiKey },
    ios: bundleVariables,
  };
  for (const platform of ['android', 'ios'] as const) {
    config = withDangerousMod(config, [
      platform,
      (modConfig) => {
        assertVariablesSet(variablesByPlatform[platform]);
        return modConfig;
      },
    ]);
  }
  return config;
};

function readFlag(env: NodeJS.ProcessEnv, name: string, defaultValue: boolean): boolean {
  const value = env[name];
  if (!value) return defaultValue;
  if (value !== 'true' && value !== 'false') {
    throw new Error(`${name} must be "true" or "false"; received "${value}".`);
  }
  return value === 'true';
}
