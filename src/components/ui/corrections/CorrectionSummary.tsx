import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Text } from '@/components/ui/primitives';
import { useStationName } from '@/hooks/station/useStationName';
import { useAgeText } from '@/hooks/useAgeText';
import { joinParts } from '@/utils/format';
import { getCorrectedStationId } from '@domain/moderation/correction';
import type { PendingCorrection } from '@domain/moderation/correction';

import { CORRECTION_ICONS } from './correctionIcons';
import { Quote } from './Quote';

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
