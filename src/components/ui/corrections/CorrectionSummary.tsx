import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Quote, Row, Text } from '@/components/ui/primitives';
import { useAgeText } from '@/hooks/useAgeText';
import { useStationName } from '@/hooks/useStationName';
import { joinParts } from '@/utils/format';
import { getCorrectedStationId } from '@domain/moderation/correction';
import type { PendingCorrection } from '@domain/moderation/correction';

import { CORRECTION_ICONS } from './correctionIcons';

export function CorrectionSummary({ correction }: { correction: PendingCorrection }): ReactNode {
  const { t } = useTranslation();
  const { kind, text, createdAt } = correction;
  const stationName = useStationName(getCorrectedStationId(correction) ?? '');
  const age = useAgeText(createdAt);
  const isNewStation = kind === 'new_station';
  return (
    <>
      <Row gap="md">
        <IconTile icon={CORRECTION_ICONS[kind]} size={48} />
        <Column fill>
          <Text variant="subheading">{isNewStation && text ? text : stationName}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts(t(`corrections.kinds.${kind}`), age)}
          </Text>
        </Column>
      </Row>
      {!isNewStation && <Quote text={text} />}
    </>
  );
}
