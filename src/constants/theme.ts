import { COLORS } from './colors';
import type { Colors, ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    shadows: {
      card: '0 3px 12px rgba(10, 14, 13, 0.12)',
      raised: '0 8px 28px rgba(10, 14, 13, 0.2)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    shadows: { card: '0 3px 12px rgba(0, 0, 0, 0.45)', raised: '0 8px 28px rgba(0, 0, 0, 0.55)' },
  },
};
