import { MINUTE_MS } from '@domain/time';
import { actAndFlush, pressControl, renderRoute } from '@test/app/support/renderApp';
import { buildReport } from '@test/builders/report';
import { buildStation, offsetNorth } from '@test/builders/station';
import { NOW } from '@test/builders/time';
import { createFakeReportServer } from '@test/fakes/fakeReportServer';

/** Another driver's report from `ageMinutes` ago. */
export function buildPastReport(ageMinutes, overrides = {}) {
  const createdAt = NOW - ageMinutes * MINUTE_MS;
  return buildReport({ id: `report-${ageMinutes}`, userId: 'driver-2', createdAt, ...overrides });
}

export const NO_GAS_REPORTS = [130, 150].map((ageMinutes) =>
  buildPastReport(ageMinutes, { pumpStatus: 'no_gas', waitMinutes: 0, vehicleCount: 0 }),
);

export function getPosition(distanceM, overrides = {}) {
  return { ...offsetNorth(buildStation(), distanceM), ...overrides };
}

/** App options for a signed-in driver 40 m from the only station, and the `server` behind them. */
export function createScenario({ station, reports, typicalWaits, ...options } = {}) {
  const stations = [buildStation(station)];
  const { server = createFakeReportServer({ stations, reports, typicalWaits }) } = options;
  const callables = { ...server.callables, ...options.callables };
  return { stations, userId: 'driver-1', position: getPosition(40), ...options, server, callables };
}

async function renderScenario(routeName, { params, ...options } = {}) {
  const scenario = createScenario(options);
  const runtime = await renderRoute(routeName, { stationId: 'ashram-road', ...params }, scenario);
  return { ...runtime, server: scenario.server };
}

export const renderDetail = (options) => renderScenario('StationDetail', options);
export const renderSheet = (options) => renderScenario('ReportWait', options);

export function advanceMinutes(minutes) {
  return actAndFlush(() => jest.advanceTimersByTime(minutes * MINUTE_MS));
}

/** Reports 15 min and 10 vehicles from the open sheet. */
export async function sendUsualReport() {
  await pressControl('15 min', 'radio');
  await pressControl('10 vehicles', 'radio');
  await pressControl('Send report');
}
