import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useRuntime';
import { showErrorToast } from '@/lib/toast';
import type { TripInput } from '@domain/trips/plannedTrip';

import { usePositionRequest } from './usePositionRequest';

interface TripSubmit {
  /** Opens the plan, or the first field that still needs a value. */
  submitTrip(): void;
  isLocating: boolean;
  isLocationUnavailable: boolean;
}

export function useTripSubmit(hasVehicle: boolean): TripSubmit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin, destination, startFillPct } = useAppStore('tripDraft', (state) => state);
  const positionRequest = usePositionRequest();
  const locationField = origin === 'current_location' ? 'origin' : 'destination';
  const isLocationUnavailable =
    [origin, destination].includes('current_location') && positionRequest.isUnavailable;

  function openPlan(start: TripInput['origin'], end: TripInput['destination']): void {
    if (start.lat === end.lat && start.lng === end.lng) {
      return showErrorToast(t('trip.form.sameEndpoints'));
    }
    const input: TripInput = {
      tripId: randomUUID(),
      origin: start,
      destination: end,
      startFillPct,
      strategy: 'fewest_stops',
    };
    navigation.navigate('Plan', { input });
  }

  function submitTrip(): void {
    if (!origin) return navigation.navigate('EndpointSearch', { field: 'origin' });
    if (!destination) return navigation.navigate('EndpointSearch', { field: 'destination' });
    if (!hasVehicle) return navigation.navigate('VehiclePicker');
    if (origin !== 'current_location' && destination !== 'current_location') {
      return openPlan(origin, destination);
    }
    positionRequest.requestPosition({
      onSuccess: (position) =>
        openPlan(
          origin === 'current_location' ? { ...position, name: null } : origin,
          destination === 'current_location'
            ? { ...position, name: t('trip.myLocation') }
            : destination,
        ),
      onError() {
        // The first failure shows a banner; a repeated one opens the town search.
        if (isLocationUnavailable) navigation.navigate('EndpointSearch', { field: locationField });
      },
    });
  }

  return { submitTrip, isLocating: positionRequest.isPending, isLocationUnavailable };
}
