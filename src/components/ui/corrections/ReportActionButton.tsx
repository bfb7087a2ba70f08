import type { ReactNode } from 'react';

import type { PublicReport } from '@domain/reports/report';

export function ReportActionButton(props: { report: PublicReport; stationId: string }): ReactNode {
  return null;
}
