import { fireEvent, screen } from '@testing-library/react-native';

import { actAndFlush, renderApp } from '@test/app/support/renderApp';
import { buildStationAt, DRIVER_POSITION } from '@test/builders/nearby';
import { buildEstimate } from '@test/builders/report';

export const VASNA = buildStationAt('Vasna', 1, { nameGu: 'વાસણા', addressText: 'Barrage Road' });
export const PALDI = buildStationAt('Paldi', 3, { addressText: 'Museum Road' });

/** By default the driver is 1 km from Vasna (45 min) and 3 km from Paldi (5 min). */
export function renderMap(options = {}) {
  return renderApp({
    position: DRIVER_POSITION,
    stations: [PALDI, VASNA],
    estimates: [
      buildEstimate({ stationId: 'vasna', minutes: 45 }),
      buildEstimate({ stationId: 'paldi', minutes: 5 }),
    ],
    ...options,
  });
}

export function getMapBounds() {
  return screen.getByTestId('map').props.bounds;
}

export function moveMap(bounds) {
  return actAndFlush(() => fireEvent(screen.getByTestId('map'), 'move', bounds));
}

export function pressMarker(testId) {
  return actAndFlush(() => fireEvent.press(screen.getByTestId(testId)));
}

export function advanceTime(durationMs) {
  return actAndFlush(() => jest.advanceTimersByTime(durationMs));
}
