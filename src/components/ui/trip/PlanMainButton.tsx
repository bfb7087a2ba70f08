import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/primitives';
import { useHandOff } from '@/hooks/trip/useHandOff';
import { useLinks } from '@/hooks/useLinks';
import { useAppStore } from '@/hooks/useRuntime';
import type { PlannedTrip } from '@domain/trips/plannedTrip';

interface PlanMainButtonProps {
  trip: PlannedTrip;
  onReplan: () => void;
}

/** Opens the plan in Google Maps only if it is safe to follow; otherwise offers the remedy. */
export function PlanMainButton({ trip, onReplan }: PlanMainButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections } = useLinks();
  const handOff = useHandOff(trip);
  const loadInput = useAppStore('tripDraft', (state) => state.loadInput);
  const { nearestToOrigin } = trip.plan;
  const nearestStation = useAppStore(
    'stations',
    (state) => nearestToOrigin && state.stationsById.get(nearestToOrigin.stationId),
  );

  function changeTrip(): void {
    loadInput(trip.input);
    navigation.navigate('Tabs', { screen: 'Trip' }, { pop: true });
  }

  if (nearestStation && nearestStation.status !== 'closed') {
    return (
      <Button
        icon="directions"
        label={t('trip.plan.goToNearest')}
        onPress={() => openDirections({ destination: nearestStation })}
      />
    );
  }
  if (handOff.status === 'infeasible') {
    return <Button icon="pencil-outline" label={t('trip.plan.changeTrip')} onPress={changeTrip} />;
  }
  if (handOff.status === 'stop_closed') {
    return <Button icon="refresh" label={t('trip.replan.fromStart')} onPress={onReplan} />;
  }
  return (
    <Button
      icon="navigation-variant"
      label={t('trip.plan.openInGoogleMaps')}
      isDisabled={handOff.status !== 'ready'}
      onPress={() => handOff.status === 'ready' && openDirections(handOff.directions)}
    />
  );
}
