import { fireEvent, screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { getBoundsAround } from '@domain/geo/bounds';
import { actAndFlush, pressControl, renderTab } from '@test/app/support/renderApp';

export const MODERATOR = { userId: 'moderator-1', role: 'moderator' };

export async function openModeration(callables, options) {
  const listFlaggedReports = () => ({ items: [], nextCursor: null });
  const runtime = await renderTab('Settings', {
    ...MODERATOR,
    ...options,
    callables: { listFlaggedReports, ...callables },
  });
  await pressControl(/^Moderation/);
  return runtime;
}

export function moveMap(center, radiusKm = 0.2) {
  return actAndFlush(() =>
    fireEvent(screen.getByTestId('map'), 'move', getBoundsAround(center, radiusKm)),
  );
}

export function typeText(label, text) {
  return actAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function rejectWith(code) {
  return jest.fn().mockRejectedValue(new BackendError(code));
}

export function matchPosition({ lat, lng }) {
  return { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) };
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
