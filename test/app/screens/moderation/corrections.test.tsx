import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { actAndFlush, pressControl, renderRoute } from '@test/app/support/renderApp';
import { buildCorrection } from '@test/builders/moderation';
import { buildStation, offsetNorth } from '@test/builders/station';
import { NOW } from '@test/builders/time';

import { matchPosition, moveMap, queryHeading, typeText } from './screenActions';

const station = buildStation();
const position = offsetNorth(station, 2000);
const userId = 'driver-1';
const UNPLACED_PIN_MESSAGE = 'Zoom in and drag the map to put the pin on the pump.';

async function sendSuggestion({ services }) {
  await pressControl('Send suggestion');
  return [...services.backend.corrections.documents.values()];
}

describe('Add missing pump', () => {
  const renderScreen = (options, params = {}) =>
    renderRoute('AddStation', params, { userId, position, ...options });

  it("sends the driver's position with one tap and closes", async () => {
    const corrections = await sendSuggestion(await renderScreen());
    expect(corrections).toMatchObject([{ kind: 'new_station', text: '', ...position }]);
    expect(queryHeading('Add missing pump')).toBeNull();
  });

  it('sends the name and the position that the map was dragged to', async () => {
    const runtime = await renderScreen({}, { initialPosition: position });
    await moveMap(offsetNorth(position, 80));
    await typeText('Pump name (optional)', ' Riverfront CNG ');
    expect(await sendSuggestion(runtime)).toMatchObject([
      { text: 'Riverfront CNG', ...matchPosition(offsetNorth(position, 80)) },
    ]);
  });

  it('sends nothing from a map that is zoomed far out', async () => {
    const runtime = await renderScreen({ position: null });
    await moveMap(position, 50);
    expect(await sendSuggestion(runtime)).toEqual([]);
    expect(screen.getByText(UNPLACED_PIN_MESSAGE)).toBeOnTheScreen();
  });

  it('asks for the permission on "Use my location" and moves the pin there', async () => {
    const runtime = await renderScreen({ permission: 'undetermined' });
    await pressControl('Use my location');
    expect(await sendSuggestion(runtime)).toMatchObject([matchPosition(position)]);
  });

  it('names a listed pump 250 m from the pin', async () => {
    await renderScreen({}, { initialPosition: offsetNorth(station, 250) });
    expect(screen.getByText(/Ashram Road CNG is 250 m from this pin/)).toBeOnTheScreen();
  });

  it('keeps the input and shows the cause when sending fails', async () => {
    const runtime = await renderScreen({ isOnline: false });
    await typeText('Pump name (optional)', 'Riverfront CNG');
    await sendSuggestion(runtime);
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Riverfront CNG')).toBeOnTheScreen();
  });

  it.each([
    ['an unchanged', '', 1],
    ['an edited', 'Riverfront CNG', 2],
  ])('retries %s suggestion (%j) using %i ids in all', async (_change, name, expectedIdCount) => {
    const runtime = await renderScreen();
    const { saveDocument } = runtime.services.backend.corrections;
    saveDocument.mockRejectedValueOnce(new BackendError('deadline-exceeded'));
    await sendSuggestion(runtime);
    await typeText('Pump name (optional)', name);
    await sendSuggestion(runtime);
    expect(saveDocument).toHaveBeenCalledTimes(2);
    expect(new Set(saveDocument.mock.calls.map(([, id]) => id)).size).toBe(expectedIdCount);
  });

  it('sends nothing for a guest, and opens the sign-in screen', async () => {
    expect(await sendSuggestion(await renderScreen({ userId: null }))).toEqual([]);
    expect(queryHeading('Add missing pump')).toBeNull();
  });

  it('asks before discarding a typed name', async () => {
    await renderScreen();
    await typeText('Pump name (optional)', 'Riverfront CNG');
    await pressControl('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('closes without a question when nothing was entered', async () => {
    await renderScreen();
    await pressControl('Back');
    expect(queryHeading('Add missing pump')).toBeNull();
  });
});

describe('Suggest correction', () => {
  const renderScreen = () =>
    renderRoute('SuggestCorrection', { stationId: station.id }, { userId });

  it('sends a moved pin as wrong_location', async () => {
    const runtime = await renderScreen();
    await moveMap(offsetNorth(station, 120));
    expect(await sendSuggestion(runtime)).toMatchObject([
      {
        kind: 'wrong_location',
        stationId: station.id,
        ...matchPosition(offsetNorth(station, 120)),
      },
    ]);
  });

  it('sends nothing while the pin is still on the listed position', async () => {
    const runtime = await renderScreen();
    await moveMap(offsetNorth(station, 2));
    expect(await sendSuggestion(runtime)).toEqual([]);
    expect(screen.getByText(UNPLACED_PIN_MESSAGE)).toBeOnTheScreen();
  });

  it('sends a closure without the position of a pin that was moved earlier', async () => {
    const runtime = await renderScreen();
    await moveMap(offsetNorth(station, 120));
    await pressControl('Closed for good', 'radio');
    await sendSuggestion(runtime);
    const [, , fields] = runtime.services.backend.corrections.saveDocument.mock.lastCall;
    expect(fields).toStrictEqual({ kind: 'closed', stationId: station.id, text: '' });
  });

  it('sends another detail with its text', async () => {
    const runtime = await renderScreen();
    await pressControl('Name, hours or other detail', 'radio');
    await typeText('What should we change?', 'Closes at 22:00');
    expect(await sendSuggestion(runtime)).toMatchObject([
      { kind: 'other', text: 'Closes at 22:00' },
    ]);
  });

  it('requires text for another detail', async () => {
    const runtime = await renderScreen();
    await pressControl('Name, hours or other detail', 'radio');
    expect(await sendSuggestion(runtime)).toEqual([]);
    expect(screen.getByText('Write what should be changed.')).toBeOnTheScreen();
  });
});

describe('My suggestions', () => {
  const renderScreen = (options) =>
    renderRoute('OwnCorrections', undefined, { userId, ...options });

  it('shows the state of each suggestion, newest first', async () => {
    const corrections = ['rejected', 'approved', 'pending'].map((state, index) =>
      buildCorrection({ id: state, state, createdAt: NOW + index }),
    );
    await renderScreen({ corrections });
    const labels = screen
      .getAllByText(/^(Waiting for|Approved|Not accepted)/)
      .map(({ props }) => props.children);
    expect(labels).toEqual(['Waiting for a moderator', 'Approved', 'Not accepted']);
  });

  it('lists a pump that was added from its empty state', async () => {
    const runtime = await renderScreen({ position });
    await pressControl('Add missing pump');
    await sendSuggestion(runtime);
    expect(await screen.findByText('Waiting for a moderator')).toBeOnTheScreen();
  });

  it('shows an error offline and loads when the network returns', async () => {
    const { services } = await renderScreen({ isOnline: false });
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    await actAndFlush(() => services.network.setValue(true));
    expect(screen.getByText('No suggestions yet')).toBeOnTheScreen();
  });
});
