import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuplicateStationBanner } from '@/components/ui/corrections/DuplicateStationBanner';
import { PinPicker } from '@/components/ui/corrections/PinPicker';
import {
  Badge,
  Column,
  FormTextField,
  Section,
  SegmentedControl,
  Text,
} from '@/components/ui/primitives';
import { useFormPosition } from '@/hooks/corrections/useFormPosition';
import { formatDistance } from '@/utils/format';
import { getDistanceKm } from '@domain/geo/coordinates';
import { MODERATOR_DUPLICATE_RADIUS_KM } from '@domain/moderation/duplicateStation';
import { getMaxLength, STATION_TEXT_FIELDS } from '@domain/moderation/stationTextFields';
import type { StationTextField } from '@domain/moderation/stationTextFields';
import { STATION_STATUSES } from '@domain/stations/station';
import type { Station, StationFields } from '@domain/stations/station';

interface FieldProps {
  /** A field that differs from this station shows its previous value. */
  baseStation: Station | undefined;
}

export function StationFormFields({ baseStation }: FieldProps): ReactNode {
  return (
    <>
      <PositionField baseStation={baseStation} />
      <StatusField baseStation={baseStation} />
      {STATION_TEXT_FIELDS.map((name) => (
        <DetailField key={name} name={name} baseStation={baseStation} />
      ))}
    </>
  );
}

function PositionField({ baseStation }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { position } = useFormPosition();
  const movedKm = position && baseStation ? getDistanceKm(baseStation, position) : 0;
  return (
    <Column gap="sm">
      {/* The key reopens the map after a conflict, which can change the position. */}
      <PinPicker key={baseStation?.updatedAt} isInitiallyLocked={position !== null} />
      {movedKm > 0 && (
        <Badge
          tone="info"
          icon="map-marker-distance"
          label={t('moderation.change.moved', { distance: formatDistance(t, movedKm) })}
        />
      )}
      <DuplicateStationBanner
        radiusKm={MODERATOR_DUPLICATE_RADIUS_KM}
        excludedStationId={baseStation?.id}
      />
    </Column>
  );
}

function StatusField({ baseStation }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<StationFields, 'status'>({ name: 'status' }).field;
  const title = t('moderation.station.fields.status');
  const formatStatus = (status: Station['status']): string =>
    t(`moderation.station.statuses.${status}`);
  return (
    <Section title={title}>
      <SegmentedControl
        accessibilityLabel={title}
        options={STATION_STATUSES.map((status) => ({ value: status, label: formatStatus(status) }))}
        value={value}
        onChange={onChange}
      />
      {baseStation && baseStation.status !== value && (
        <Text variant="caption" color="textMuted">
          {t('moderation.change.previousValue', { value: formatStatus(baseStation.status) })}
        </Text>
      )}
    </Section>
  );
}

function DetailField({ name, baseStation }: FieldProps & { name: StationTextField }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<StationFields>();
  const value = useWatch({ control, name });
  const previousValue = baseStation?.[name] ?? '';
  const previousValueHint = t('moderation.change.previousValue', {
    value: previousValue || t('moderation.change.emptyValue'),
  });
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`moderation.station.fields.${name}`)}
      placeholder={name === 'hours' ? t('moderation.station.hoursExample') : undefined}
      hint={baseStation && value !== previousValue ? previousValueHint : undefined}
      errorMessage={t(value?.trim() ? 'corrections.tooLong' : 'moderation.station.nameMissing')}
      maxLength={getMaxLength(name)}
      autoCorrect={false}
    />
  );
}
