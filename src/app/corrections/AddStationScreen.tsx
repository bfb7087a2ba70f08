import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/primitives';

export function AddStationScreen(
  props: StaticScreenProps<{ initialPosition?: { lat: number; lng: number } }>,
): ReactNode {
  return <Screen header={<ScreenHeader title="" />}>{null}</Screen>;
}
