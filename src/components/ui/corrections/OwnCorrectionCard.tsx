import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card } from '@/components/ui/primitives';
import type { OwnCorrection } from '@/lib/backend/backend';

import { CorrectionSummary } from './CorrectionSummary';

const STATE_BADGES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
} as const;

export function OwnCorrectionCard({ item }: { item: OwnCorrection }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CorrectionSummary correction={item} />
      <Badge {...STATE_BADGES[item.state]} label={t(`corrections.own.states.${item.state}`)} />
    </Card>
  );
}
