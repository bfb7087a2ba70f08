import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '@/components/ui/primitives';
import { WaitTile } from '@/components/ui/wait/WaitTile';
import { createEmptyEstimate } from '@domain/estimates/estimate';

const EXAMPLES = [
  { name: 'short', values: { minutes: 5 } },
  { name: 'medium', values: { minutes: 20 } },
  { name: 'long', values: { minutes: 45 } },
  { name: 'unknown', values: {} },
  { name: 'noGas', values: { noGasReportedAt: 0 } },
  { name: 'warning', values: { minutes: 0, latestPumpStatus: 'closed' } },
] as const;

export function WaitLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('info.help.legend.title')}
      </Text>
      {EXAMPLES.map(({ name, values }) => (
        <Row key={name} gap="md">
          <WaitTile estimate={{ ...createEmptyEstimate(name), ...values }} />
          <Column fill>
            <Text variant="bodySmall">{t(`info.help.legend.${name}`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
