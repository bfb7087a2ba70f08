// Each weight is imported from its own path; the package root would bundle all of them.
import { Baloo2_500Medium } from '@expo-google-fonts/baloo-2/500Medium';
import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { BalooBhai2_500Medium } from '@expo-google-fonts/baloo-bhai-2/500Medium';
import { BalooBhai2_700Bold } from '@expo-google-fonts/baloo-bhai-2/700Bold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_ASSETS = {
  Baloo2_500Medium,
  Baloo2_700Bold,
  BalooBhai2_500Medium,
  BalooBhai2_700Bold,
  Nunito_500Medium,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
