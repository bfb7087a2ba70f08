import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/primitives';
import { ReportSheet } from '@/components/ui/report/ReportSheet';
import { ClosedStation } from '@/components/ui/station/ClosedStation';
import { MissingStation } from '@/components/ui/station/MissingStation';
import { useStation } from '@/hooks/useStation';
import { useStationName } from '@/hooks/useStationName';

type ReportWaitScreenProps = StaticScreenProps<{ stationId: string; isConfirmation?: boolean }>;

export function ReportWaitScreen({ route }: ReportWaitScreenProps): ReactNode {
  const { t } = useTranslation();
  const { stationId, isConfirmation = false } = route.params;
  const station = useStation(stationId);
  const stationName = useStationName(stationId);
  if (station && station.status !== 'closed') {
    // A reminder can change the params of the open route; the key resets the form.
    return <ReportSheet key={stationId} station={station} isConfirmation={isConfirmation} />;
  }
  return (
    <Sheet title={t('station.reportWait')} subtitle={stationName}>
      {station ? <ClosedStation /> : <MissingStation />}
    </Sheet>
  );
}
