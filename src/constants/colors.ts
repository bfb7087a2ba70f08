export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  fill: '#F1F4F2',
  border: '#DDE2E0',
  inputBorder: '#85908C',
  scrim: 'rgba(10, 14, 13, 0.5)',

  text: '#121817',
  textMuted: '#4D5754',
  inverse: '#121817',
  onInverse: '#FFFFFF',

  primary: '#1A7F4F',
  onPrimary: '#FFFFFF',
  primaryText: '#156A41',
  primaryTint: '#E8F6EE',
  primarySoft: '#C6E9D4',
  danger: '#B3342B',
  onDanger: '#FFFFFF',

  successText: '#14703B',
  successTint: '#E6F6EC',
  warningText: '#8A5F06',
  warningTint: '#FFF6E0',
  errorText: '#9B2A22',
  errorTint: '#FCE8E8',
  infoText: '#1E4F8C',
  infoTint: '#E5F0FB',

  tabBar: '#121817',
  tabBarBorder: '#121817',
  onTabBar: '#C2C9C6',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0A0E0D',
  card: '#121817',
  sheet: '#121817',
  fill: '#1F2625',
  border: '#2A3230',
  inputBorder: '#6B7672',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#E8EFEC',
  textMuted: '#A7B1AD',
  inverse: '#E8EFEC',
  onInverse: '#0A0E0D',

  primary: '#2EA664',
  onPrimary: '#04170D',
  primaryText: '#5CBE86',
  primaryTint: '#0F2A1E',
  primarySoft: '#115634',
  danger: '#F08A82',
  onDanger: '#2A1212',

  successText: '#5CBE86',
  successTint: '#0F2A1A',
  warningText: '#E8A317',
  warningTint: '#2A220A',
  errorText: '#F08A82',
  errorTint: '#2A1212',
  infoText: '#7FB2EC',
  infoTint: '#0F2030',

  tabBar: '#121817',
  tabBarBorder: '#353D3B',
  onTabBar: '#C2C9C6',
};

export const COLORS: Record<ColorScheme, Colors> = { light, dark };

/** Foreground and background pairs for badges, banners and tiles. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'successText', background: 'successTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  error: { foreground: 'errorText', background: 'errorTint' },
  info: { foreground: 'infoText', background: 'infoTint' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
