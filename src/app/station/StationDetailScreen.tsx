import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/primitives';

export function StationDetailScreen(props: StaticScreenProps<{ stationId: string }>): ReactNode {
  return <Screen header={<ScreenHeader title="" />}>{null}</Screen>;
}
