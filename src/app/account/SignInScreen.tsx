import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/primitives';

export function SignInScreen(props: StaticScreenProps<undefined>): ReactNode {
  return <Screen header={<ScreenHeader title="" />}>{null}</Screen>;
}
