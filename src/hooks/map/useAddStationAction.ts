import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/primitives/Banner';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { Coordinates } from '@domain/geo/coordinates';

/** "Add missing pump". Without `initialPosition`, the form starts at the driver's position. */
export function useAddStationAction(initialPosition?: Coordinates): LabelledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return {
    label: t('map.addStation'),
    onPress: () => requireSignIn(() => navigation.navigate('AddStation', { initialPosition })),
  };
}
