import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const TEXT_VIEW_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

/**
 * React Native measures text by glyph advances, but Android 15 wraps it by glyph bounds. A vowel
 * sign that overhangs its advance then moves a label's last word to a line that is clipped.
 */
export const withAdvanceBasedTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: TEXT_VIEW_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_VIEW_STYLE.name}`,
    });
    return modConfig;
  });
