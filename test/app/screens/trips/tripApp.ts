import { fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush, renderRoute } from '@test/app/support/renderApp';
import {
  buildPlan,
  buildRouteStation,
  buildTripInput,
  buildVehicle,
  DWARKA,
  SURAT,
} from '@test/builders/trip';

/** Options for a signed-in driver with one vehicle, whose server answers with `plan`. */
export function buildTripOptions({ plan = buildPlan(), callables, ...overrides } = {}) {
  return {
    userId: 'driver-1',
    vehicles: [buildVehicle()],
    position: SURAT,
    stations: [2, 60, 80, 250].map((kmFromStart) => buildRouteStation(kmFromStart)),
    callables: {
      planTrip: jest.fn(() => structuredClone(plan)),
      searchDestinations: ({ query }) => ({
        destinations: [SURAT, DWARKA].filter(({ name }) => name === query),
      }),
      ...callables,
    },
    ...overrides,
  };
}

export async function renderPlan({
  input,
  vehicleChoice = { kind: 'saved', vehicleId: 'family-car' },
  ...options
} = {}) {
  const runtime = await renderRoute(
    'Plan',
    { input: buildTripInput(input) },
    buildTripOptions(options),
  );
  await actAndFlush(() => runtime.stores.tripDraft.getState().selectVehicle(vehicleChoice));
  await actAndFlush();
  return runtime;
}

export function typeText(label, text) {
  return actAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function slideFill(fillPct) {
  return actAndFlush(() =>
    fireEvent(screen.getByLabelText('Gas in the cylinder'), 'valueChange', fillPct),
  );
}

export function getLatestPlanRequest(services) {
  return services.backend.callables.planTrip.mock.lastCall[0];
}

export function getOpenedParameters(services) {
  return Object.fromEntries(new URL(services.links.openUrl.mock.lastCall[0]).searchParams);
}
