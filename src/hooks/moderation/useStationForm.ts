import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/useRuntime';
import type { Backend } from '@/lib/backend/backend';
import { getErrorCode } from '@/lib/backend/backendError';
import type { StationStore } from '@/store/stationStore';
import { getSuggestedValues } from '@domain/moderation/correction';
import type { PendingCorrection } from '@domain/moderation/correction';
import { createStationUpdate, moderatedStationSchema } from '@domain/moderation/stationWrite';
import type { StationValues, StationWrite } from '@domain/moderation/stationWrite';
import type { Station, StationFields } from '@domain/stations/station';

import { useModerationAction } from './useModerationAction';
import type { ModerationAction } from './useModerationAction';

interface StationForm {
  form: UseFormReturn<StationFields>;
  /** What the edit is compared with. A background sync does not change it; a conflict does. */
  baseStation: Station | undefined;
  saveAction: ModerationAction<StationFields>;
}

/** Edits `station`, or creates one without it. Saving also approves `correction`. */
export function useStationForm(station?: Station, correction?: PendingCorrection): StationForm {
  const { t } = useTranslation();
  const { stations } = useStores();
  const [stationId] = useState(() => station?.id ?? randomUUID());
  const [baseStation, setBaseStation] = useState(station);
  const form = useForm<StationFields>({
    resolver: zodResolver(moderatedStationSchema),
    defaultValues: toFormValues({ ...station, ...(correction && getSuggestedValues(correction)) }),
  });

  /** Keeps the moderator's `editedValues` on top of the station as it is now. */
  async function rebaseForm(editedValues: StationValues): Promise<void> {
    await syncLatestStations(stations);
    const latestStation = stations.getState().stationsById.get(stationId);
    setBaseStation(latestStation);
    form.reset(toFormValues({ ...latestStation, ...editedValues }), { keepDefaultValues: true });
  }

  const saveAction = useModerationAction({
    async sendRequest(backend, values: StationFields) {
      const write: StationWrite = baseStation
        ? createStationUpdate(stationId, baseStation, values)
        : { operation: 'create', stationId, values };
      try {
        await sendStationWrite(backend, write, correction?.id);
      } catch (error) {
        if (getErrorCode(error) === 'aborted') await rebaseForm(write.values);
        throw error;
      }
    },
    successMessage: t(correction ? 'moderation.correction.approved' : 'moderation.station.saved'),
    itemId: correction?.id,
    onDecided: () => void syncLatestStations(stations),
  });

  return { form, baseStation, saveAction };
}

function toFormValues(values: StationValues): StationValues {
  const { name = '', nameGu = '', nameHi = '', operator = '', addressText = '' } = values;
  const { hours = '', status = 'active', lat, lng } = values;
  return { name, nameGu, nameHi, operator, addressText, hours, status, lat, lng };
}

function sendStationWrite(
  backend: Backend,
  stationWrite: StationWrite,
  correctionId?: string,
): Promise<object> {
  return correctionId
    ? backend.callFunction('approveCorrection', { correctionId, stationWrite })
    : backend.callFunction('saveStation', stationWrite);
}

async function syncLatestStations(stations: StationStore): Promise<void> {
  const { syncStatus, syncStations } = stations.getState();
  // A sync that is already running may have read the stations before the change.
  if (syncStatus === 'loading') await syncStations();
  await syncStations();
}
