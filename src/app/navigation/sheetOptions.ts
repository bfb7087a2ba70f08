import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The options of a route whose screen renders a `Sheet`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
