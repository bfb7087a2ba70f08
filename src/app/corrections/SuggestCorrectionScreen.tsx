import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionFormLayout } from '@/components/ui/corrections/CorrectionFormLayout';
import { StationCorrectionFields } from '@/components/ui/corrections/StationCorrectionFields';

export function SuggestCorrectionScreen({
  route,
}: StaticScreenProps<{ stationId: string }>): ReactNode {
  const { t } = useTranslation();
  const { stationId } = route.params;
  return (
    <CorrectionFormLayout
      title={t('corrections.suggest.title')}
      defaultValues={{ kind: 'wrong_location', stationId, text: '' }}
    >
      <StationCorrectionFields stationId={stationId} />
    </CorrectionFormLayout>
  );
}
