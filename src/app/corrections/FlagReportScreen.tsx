import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, ListRow, Section, Sheet } from '@/components/ui/primitives';
import { useFlagReport } from '@/hooks/corrections/useFlagReport';
import { useStationName } from '@/hooks/useStationName';
import { FLAG_REASONS } from '@domain/moderation/flag';
import type { FlagReason } from '@domain/moderation/flag';

export function FlagReportScreen({
  route,
}: StaticScreenProps<{ reportId: string; stationId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stationName = useStationName(route.params.stationId);
  const { mutate, isPending, error } = useFlagReport(route.params.reportId);
  const [selectedReason, setSelectedReason] = useState<FlagReason | null>(null);

  function sendFlag(): void {
    if (selectedReason) mutate(selectedReason, { onSuccess: () => navigation.goBack() });
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('corrections.flag.send')}
        isDisabled={selectedReason === null}
        isLoading={isPending}
        onPress={sendFlag}
      />
    </>
  );
  return (
    <Sheet title={t('corrections.flag.title')} subtitle={stationName} footer={footer}>
      <Section title={t('corrections.flag.question')}>
        {FLAG_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`corrections.flag.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
