import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Button, Column, ListRow, Screen, TabHeader, Text } from '@/components/ui/primitives';
import { EndpointCard } from '@/components/ui/trip/EndpointCard';
import { FillCard } from '@/components/ui/trip/FillCard';
import { LocationBanner } from '@/components/ui/trip/LocationBanner';
import { getVehicleIcon } from '@/components/ui/trip/vehicleIcon';
import { useTripSubmit } from '@/hooks/trip/useTripSubmit';
import { useTripVehicle } from '@/hooks/trip/useTripVehicle';
import { useAppStore } from '@/hooks/useRuntime';
import { formatVehicleSpec } from '@/utils/formatTrip';

const MIN_INTRODUCTION_WINDOW_HEIGHT = 790;

export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicleChoice, startFillPct, setStartFillPct } = useAppStore(
    'tripDraft',
    (state) => state,
  );
  const vehicle = useTripVehicle(vehicleChoice);
  const { submitTrip, isLocating, isLocationUnavailable } = useTripSubmit(vehicle !== null);
  return (
    <Screen isTab header={<TabHeader title={t('trip.form.title')} />}>
      <Column gap="sm">
        <EndpointCard />
        {isLocationUnavailable && <LocationBanner message={t('trip.form.noLocation')} />}
        <ListRow
          icon={getVehicleIcon(vehicleChoice)}
          title={vehicle?.name ?? t('trip.vehicle.choose')}
          description={vehicle ? formatVehicleSpec(t, vehicle) : t('trip.vehicle.chooseHint')}
          onPress={() => navigation.navigate('VehiclePicker')}
        />
        <FillCard fillPct={startFillPct} vehicle={vehicle} onChange={setStartFillPct} />
        <Button
          icon="map-marker-path"
          label={isLocating ? t('trip.form.locating') : t('trip.form.submit')}
          isLoading={isLocating}
          onPress={submitTrip}
        />
      </Column>
      {!isLocationUnavailable && <Introduction />}
    </Screen>
  );
}

/** Fills the space below the form, on a phone that has any. */
function Introduction(): ReactNode {
  const { t } = useTranslation();
  if (useWindowDimensions().height < MIN_INTRODUCTION_WINDOW_HEIGHT) return null;
  return (
    <Column gap="sm" align="center" justify="center" style={styles.introduction}>
      <Illustration name="route" height={104} />
      <Text variant="bodySmall" color="textMuted" align="center">
        {t('trip.form.introduction')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
});
