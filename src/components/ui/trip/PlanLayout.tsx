import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Column, MapPanelScreen, Text } from '@/components/ui/primitives';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useRouteMap } from '@/hooks/trip/useRouteMap';
import { useStores } from '@/hooks/useRuntime';
import { useWaitPolling } from '@/hooks/useWaitPolling';
import { refreshWaits } from '@/store/coreStores';
import { joinParts } from '@/utils/format';
import { formatGap, formatPlanSummary, formatTripTitle } from '@/utils/formatTrip';
import type { PlannedTrip, TripInput } from '@domain/trips/plannedTrip';

import { SharePlanButton } from './SharePlanButton';

interface PlanLayoutProps {
  input: TripInput;
  /** `null` while the plan is loading or has failed. */
  trip: PlannedTrip | null;
  footer: ReactNode;
  children: ReactNode;
}

/** The map and heading of a new or saved plan. Keeps the waits along its route current. */
export function PlanLayout({ input, trip, footer, children }: PlanLayoutProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const plan = trip?.plan;
  const map = useRouteMap(input, plan);
  const buttonRowBottom = useSafeAreaInsets().top + SPACING.sm + MIN_TOUCH_SIZE;
  const bounds = map.initialBounds;
  useWaitPolling(plan ? bounds : null);
  useEffect(() => {
    // A stop may have been added or closed since the latest sync.
    if (plan) void stores.stations.getState().syncStations();
  }, [plan, stores]);

  return (
    <MapPanelScreen
      map={{ ...map, padding: { top: buttonRowBottom, bottom: RADIUS.xl } }}
      mapHeightRatio={0.27}
      actions={trip && <MapActions trip={trip} />}
      footer={footer}
      onRefresh={() => refreshWaits(stores, bounds)}
    >
      <Column>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {formatTripTitle(t, input.origin.name, input.destination.name)}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {trip
            ? joinParts(formatPlanSummary(t, trip.plan), trip.vehicle.name)
            : t('trip.plan.startFill', { fillPct: input.startFillPct })}
        </Text>
      </Column>
      {children}
    </MapPanelScreen>
  );
}

function MapActions({ trip }: { trip: PlannedTrip }): ReactNode {
  const { t } = useTranslation();
  const { gap } = trip.plan;
  if (!gap) return <SharePlanButton trip={trip} />;
  return (
    <Badge
      tone="error"
      icon="alert"
      label={formatGap(t, gap, trip.vehicle, trip.input.startFillPct)}
    />
  );
}
