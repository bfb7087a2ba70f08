import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionSummary } from '@/components/ui/corrections/CorrectionSummary';
import { Button, ButtonRow, Card, ConfirmDialog } from '@/components/ui/primitives';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { getCorrectedStationId } from '@domain/moderation/correction';
import type { PendingCorrection } from '@domain/moderation/correction';

export function PendingCorrectionCard({ item }: { item: PendingCorrection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const rejectAction = useModerationAction({
    sendRequest: (backend) => backend.callFunction('rejectCorrection', { correctionId: item.id }),
    successMessage: t('moderation.correction.rejected'),
    itemId: item.id,
    onDecided: () => setIsRejecting(false),
  });
  const stationId = getCorrectedStationId(item);
  return (
    <Card>
      <CorrectionSummary correction={item} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('moderation.correction.reject')}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t('moderation.correction.review')}
          onPress={() => navigation.navigate('StationForm', { stationId, correction: item })}
        />
      </ButtonRow>
      {isRejecting && (
        <ConfirmDialog
          isDestructive
          title={t('moderation.correction.confirmTitle')}
          message={t('moderation.correction.confirmMessage')}
          confirmLabel={t('moderation.correction.confirm')}
          isLoading={rejectAction.isPending}
          error={rejectAction.error}
          onConfirm={rejectAction.runAction}
          onCancel={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}
