import { useTranslation } from 'react-i18next';

import { joinParts } from '@/utils/format';
import { formatHours } from '@/utils/formatHours';
import { formatPumpWarning, formatTypicalWait, formatWaitSummary } from '@/utils/formatWaitSummary';
import { getWaitLevel } from '@domain/estimates/estimate';
import { getLocalizedName } from '@domain/language';
import { getOpenState } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

import { useAgeText } from './useAgeText';
import { useLanguage } from './useLanguage';
import { useAppStore } from './useRuntime';
import { useEstimate, useTypicalMinutes } from './useStation';

interface StationText {
  name: string;
  /** A reported problem, or "Closed now". */
  warning: string | null;
  hours: string | null;
  /** The source and age of the wait, to accompany a `WaitTile`. */
  waitCaption: string;
  /** The wait with its minutes, warning and age, for screen readers. */
  spokenWait: string;
}

export function useStationText(station: Station): StationText {
  const { t } = useTranslation();
  const language = useLanguage();
  const estimate = useEstimate(station.id);
  const typicalMinutes = useTypicalMinutes(station.id);
  const age = useAgeText(estimate?.noGasReportedAt ?? estimate?.latestAt);
  const isClosedNow = useAppStore(
    'clock',
    ({ now }) => getOpenState(station.hours, now) === 'closed',
  );

  const closedLabel = isClosedNow ? t('common.station.closedNow') : null;
  const text = {
    name: getLocalizedName(station, language),
    warning: formatPumpWarning(t, estimate) ?? closedLabel,
    hours: formatHours(t, station.hours),
  };
  if (estimate) {
    return {
      ...text,
      waitCaption: joinParts(getWaitLevel(estimate) !== 'no_gas' && t('common.wait.estimate'), age),
      spokenWait: joinParts(closedLabel, formatWaitSummary(t, estimate), age),
    };
  }
  const waitCaption = formatTypicalWait(t, isClosedNow ? undefined : typicalMinutes);
  return { ...text, waitCaption, spokenWait: joinParts(closedLabel, waitCaption) };
}
