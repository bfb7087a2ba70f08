import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/primitives';

export function ReportWaitScreen(
  props: StaticScreenProps<{ stationId: string; isConfirmation?: boolean }>,
): ReactNode {
  return <Screen header={<ScreenHeader title="" />}>{null}</Screen>;
}
