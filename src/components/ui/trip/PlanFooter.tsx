import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/primitives';
import { SaveErrorBanner } from '@/components/ui/saved/SaveErrorBanner';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useAppStore } from '@/hooks/useRuntime';
import { showSuccessToast } from '@/lib/toast';
import type { PlannedTrip } from '@domain/trips/plannedTrip';
import { MAX_SAVED_TRIP_COUNT, toSavedTripFields } from '@domain/trips/savedTrip';

import { PlanMainButton } from './PlanMainButton';

interface PlanFooterProps {
  trip: PlannedTrip;
  onReplan: () => void;
}

/** The actions of a new plan: save it, and follow it. */
export function PlanFooter({ trip, onReplan }: PlanFooterProps): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const saveDocument = useAppStore('savedTrips', (state) => state.saveDocument);
  const saveMutation = useMutation({
    mutationFn: (plannedTrip: PlannedTrip) =>
      saveDocument(plannedTrip.input.tripId, toSavedTripFields(plannedTrip)),
    onSuccess: () => showSuccessToast(t('saved.trips.savedToast')),
  });
  const isSaved = saveMutation.isSuccess && saveMutation.variables.plan === trip.plan;
  return (
    <>
      <SaveErrorBanner
        error={saveMutation.error}
        listFullMessage={t('saved.trips.listFull', { maxCount: MAX_SAVED_TRIP_COUNT })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
          label={isSaved ? t('trip.plan.saved') : t('common.actions.save')}
          isLoading={saveMutation.isPending}
          isDisabled={isSaved}
          onPress={() => requireSignIn(() => saveMutation.mutate(trip))}
        />
        <PlanMainButton trip={trip} onReplan={onReplan} />
      </ButtonRow>
    </>
  );
}
