import type { WaitEstimate } from '@domain/estimates/estimate';
import type { WaitReport } from '@domain/reports/report';

import { NOW } from './time';

export function buildReport(overrides: Partial<WaitReport> = {}): WaitReport {
  return {
    id: 'report-1',
    stationId: 'ashram-road',
    userId: 'driver-1',
    waitMinutes: 15,
    vehicleCount: 6,
    state: 'accepted',
    createdAt: NOW,
    ...overrides,
  };
}

export function buildEstimate(overrides: Partial<WaitEstimate> = {}): WaitEstimate {
  return {
    stationId: 'ashram-road',
    minutes: 15,
    vehicles: 6,
    reportCount: 1,
    latestAt: NOW,
    freshness: 'fresh',
    noGasReportedAt: null,
    latestPumpStatus: null,
    ...overrides,
  };
}
