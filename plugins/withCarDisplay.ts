import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** Nitro finds these classes by name. */
export const CAR_PROGUARD_RULES =
  '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }';

/** The car library provides both delegates. The phone's reuses the window of the AppDelegate. */
const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Phone',
        UISceneClassName: 'UIWindowScene',
        UISceneDelegateClassName: 'WindowApplicationSceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'CarPlay',
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

/** Declares a CarPlay fuelling app and an Android Auto point-of-interest app. */
export const withCarDisplay: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.carplay-fueling'] = true;
    return modConfig;
  });
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return modConfig;
  });
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'ReactNativeAutoPlay_androidAutoAppCategory',
      'poi',
    );
    return modConfig;
  });
};
