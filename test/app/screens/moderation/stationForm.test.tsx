import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { pressControl } from '@test/app/support/renderApp';
import { buildCorrection } from '@test/builders/moderation';
import { buildStation, offsetNorth } from '@test/builders/station';
import { NOW } from '@test/builders/time';

import { matchPosition, moveMap, openModeration, typeText } from './screenActions';

const station = buildStation();
const saveStation = jest.fn();
const approveCorrection = jest.fn();

afterEach(() => [saveStation, approveCorrection].forEach((callable) => callable.mockReset()));

async function openStationSearch(options) {
  const runtime = await openModeration({ saveStation }, options);
  await pressControl('Add or edit a station');
  return runtime;
}

async function openEditForm(options) {
  const runtime = await openStationSearch(options);
  await typeText('Search by name or address', 'ashram');
  await pressControl(/^Ashram Road CNG/);
  return runtime;
}

async function openNewForm() {
  await openStationSearch();
  await pressControl('New station');
}

async function openReviewForm(correction) {
  const listPendingCorrections = () => ({ items: [buildCorrection(correction)], nextCursor: null });
  await openModeration({ listPendingCorrections, approveCorrection });
  await pressControl('Suggestions', 'radio');
  await pressControl('Review');
}

describe('editing a station', () => {
  it('sends only the changed field with its previous value', async () => {
    await openEditForm();
    await typeText('Opening hours (optional)', '06:00-22:00');
    await pressControl('Save');
    expect(saveStation).toHaveBeenCalledWith({
      operation: 'update',
      stationId: station.id,
      values: { hours: '06:00-22:00' },
      previousValues: { hours: '24/7' },
    });
  });

  it('reopens a closed station', async () => {
    await openEditForm({ stations: [buildStation({ status: 'closed' })] });
    await pressControl('Working', 'radio');
    await pressControl('Save');
    expect(saveStation.mock.lastCall[0].values).toEqual({ status: 'active' });
  });

  it('syncs the stations after saving', async () => {
    const { services } = await openEditForm();
    await typeText('Name', 'Ashram Gas');
    services.backend.data.stations = [buildStation({ name: 'Ashram Gas' })];
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Ashram Gas/ })).toBeOnTheScreen();
  });

  it('moves the pin only after "Move pin"', async () => {
    await openEditForm();
    await moveMap(offsetNorth(station, 50));
    expect(screen.queryByText(/Pin moved/)).toBeNull();
    await pressControl('Move pin');
    await moveMap(offsetNorth(station, 80));
    expect(screen.getByText('Pin moved 80 m')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await openEditForm();
    await typeText('Name', ' ');
    await pressControl('Save');
    expect(screen.getByText('Enter the name of the pump.')).toBeOnTheScreen();
    expect(saveStation).not.toHaveBeenCalled();
  });
});

describe('after a conflict on the name', () => {
  async function causeConflict() {
    const { services } = await openEditForm();
    await typeText('Name', 'Mine');
    services.backend.data.stations = [
      buildStation({ name: 'Theirs', hours: '06:00-22:00', updatedAt: NOW + 1 }),
    ];
    saveStation.mockRejectedValueOnce(new BackendError('aborted'));
    await pressControl('Save');
  }

  it("keeps the typed name and shows the other moderator's", async () => {
    await causeConflict();
    expect(screen.getByText(/Someone else changed the same detail/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
    expect(screen.getByText('Before: Theirs')).toBeOnTheScreen();
  });

  it('replaces only the name on the next save', async () => {
    await causeConflict();
    await pressControl('Save');
    const { values, previousValues } = saveStation.mock.lastCall[0];
    expect([previousValues, values]).toEqual([{ name: 'Theirs' }, { name: 'Mine' }]);
  });
});

describe('creating a station', () => {
  const position = offsetNorth(station, 2000);

  async function saveNewStation() {
    await openNewForm();
    await typeText('Name', 'New CNG');
    await moveMap(position);
    await pressControl('Save');
  }

  it('sends its name and position', async () => {
    await saveNewStation();
    expect(saveStation.mock.lastCall[0]).toMatchObject({
      operation: 'create',
      values: { name: 'New CNG', status: 'active', ...matchPosition(position) },
    });
  });

  it('retries with the same id after a timeout', async () => {
    saveStation.mockRejectedValueOnce(new BackendError('deadline-exceeded'));
    await saveNewStation();
    await pressControl('Save');
    expect(saveStation.mock.calls[1]).toEqual(saveStation.mock.calls[0]);
  });

  it('states the station limit when it is reached', async () => {
    saveStation.mockRejectedValueOnce(new BackendError('out-of-range'));
    await saveNewStation();
    expect(screen.getByText(/at most 12000 stations/)).toBeOnTheScreen();
  });

  it('warns about another station 90 m away', async () => {
    await openNewForm();
    await moveMap(offsetNorth(station, 90));
    expect(screen.getByText(/Ashram Road CNG is 90 m from this pin/)).toBeOnTheScreen();
  });

  it('requires a placed pin', async () => {
    await openNewForm();
    await typeText('Name', 'New CNG');
    await pressControl('Save');
    expect(screen.getByText('Put the pin on the pump first.')).toBeOnTheScreen();
    expect(saveStation).not.toHaveBeenCalled();
  });
});

describe('reviewing a suggestion', () => {
  it.each([
    ['wrong_location', '23.0300, 72.5700', '23.0318, 72.5700'],
    ['new_station', 'Not on the map', 'On the map'],
  ])('shows %s as "%s" before and "%s" after', async (kind, before, after) => {
    await openReviewForm({ kind });
    expect(screen.getByText(before)).toBeOnTheScreen();
    expect(screen.getByText(after)).toBeOnTheScreen();
  });

  it.each([
    ['closed', { status: 'closed' }],
    ['wrong_location', offsetNorth(station, 200)],
  ])('approves %s with only the suggested values', async (kind, expectedValues) => {
    await openReviewForm({ kind });
    await pressControl('Approve and save');
    expect(approveCorrection.mock.lastCall[0].stationWrite.values).toEqual(expectedValues);
  });

  it('opens no form for a station that does not exist', async () => {
    await openReviewForm({ stationId: 'unknown' });
    expect(screen.getByText('This is no longer there.')).toBeOnTheScreen();
  });
});
