import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';

import { isInBounds } from '@domain/geo/bounds';
import { SECOND_MS } from '@domain/time';
import { actAndFlush, pressControl } from '@test/app/support/renderApp';
import { buildStationAt } from '@test/builders/nearby';
import { buildEstimate } from '@test/builders/report';

import { advanceTime, getMapBounds, PALDI, renderMap, VASNA } from './renderMap';

// The library's own mock omits the handle, which holds the list's title and sort control.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));

function getShownNames() {
  return screen.getAllByText(/^(Vasna|Paldi)$/).map(({ props }) => props.children);
}

describe('nearby list', () => {
  async function openList(options = {}) {
    const runtime = await renderMap(options);
    await pressControl('Near me', 'checkbox');
    return runtime;
  }

  test('stations are listed nearest first', async () => {
    await openList();
    expect(getShownNames()).toEqual(['Vasna', 'Paldi']);
  });

  test('"Fastest" lists the 5 min station first, with its total', async () => {
    await openList();
    await pressControl('Fastest', 'radio');
    expect(getShownNames()).toEqual(['Paldi', 'Vasna']);
    expect(screen.getByText('13 min in all')).toBeOnTheScreen();
  });

  test('the sort order survives a restart', async () => {
    const { services } = await openList();
    await pressControl('Fastest', 'radio');
    screen.unmount();
    await openList({ storage: services.storage });
    expect(screen.getByRole('radio', { name: 'Fastest' })).toBeChecked();
  });

  test('only a row without a live estimate shows its typical wait', async () => {
    const estimates = [buildEstimate({ stationId: 'paldi' })];
    await openList({ estimates, typicalMinutes: { vasna: 15, paldi: 30 } });
    expect(screen.getByText(/^Usually/)).toHaveTextContent('Usually 15 min');
  });

  test('a station outside its hours reads "Closed now"', async () => {
    await openList({ stations: [{ ...VASNA, hours: '12:00-22:00' }] });
    expect(screen.getByText('Closed now')).toBeOnTheScreen();
  });

  test('pressing a row opens its station', async () => {
    await openList();
    await pressControl(/^Vasna/);
    expect(screen.getByText(/Barrage Road/)).toBeOnTheScreen();
  });

  test('with the nearest station 26 km away, the list offers to add a pump', async () => {
    await openList({ stations: [buildStationAt('Kalol', 26)] });
    expect(screen.getByText('No stations within 25 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add missing pump' })).toBeOnTheScreen();
  });

  test('with location denied, the list offers the settings', async () => {
    await openList({ permission: 'denied' });
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('the "Favourites" filter lists only the favourite', async () => {
    const { stores } = await openList();
    await actAndFlush(() => stores.favorites.getState().toggleFavorite('paldi'));
    await pressControl('Favourites', 'checkbox');
    expect(getShownNames()).toEqual(['Paldi']);
  });

  test('a filter without matches reads "No pumps match"', async () => {
    await openList({ estimates: [] });
    await pressControl('Under 10 min', 'checkbox');
    expect(screen.getByText('No pumps match')).toBeOnTheScreen();
  });

  test('pull to refresh shows a new station with its wait', async () => {
    const { services } = await openList({ stations: [VASNA] });
    services.backend.data.stations = [VASNA, PALDI];
    await actAndFlush(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(screen.getByRole('button', { name: /^Paldi.*Estimate 5 min/ })).toBeOnTheScreen();
  });

  test("Android's back button closes the list", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openList();
    const [, handleBackPress] = addEventListener.mock.lastCall;
    await actAndFlush(handleBackPress);
    expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
  });
});

describe('search', () => {
  const DWARKA = { name: 'Dwarka', lat: 22.24, lng: 68.97, nearestTown: null };

  async function searchFor(text, { destinations = [], isOnline = true, ...options } = {}) {
    const callables = { searchDestinations: () => ({ destinations }) };
    const { services } = await renderMap({ callables, ...options });
    await actAndFlush(() => services.network.setValue(isOnline));
    await pressControl('Search pump or town');
    await actAndFlush(() =>
      fireEvent.changeText(screen.getByPlaceholderText('Search pump or town'), text),
    );
    await advanceTime(SECOND_MS);
  }

  test('offline, a Gujarati query finds the station and says that towns are unavailable', async () => {
    await searchFor('વાસ', { isOnline: false });
    expect(getShownNames()).toEqual(['Vasna']);
    expect(await screen.findByText(/Could not search towns/)).toBeOnTheScreen();
  });

  test('pressing a station result opens it', async () => {
    await searchFor('vas');
    await pressControl(/Vasna/);
    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('a closed-down station is found and labelled', async () => {
    await searchFor('vasna', { stations: [{ ...VASNA, status: 'closed' }] });
    expect(screen.getByText('Closed down')).toBeOnTheScreen();
  });

  test('pressing a town returns to the map at that town', async () => {
    await searchFor('dwarka', { destinations: [DWARKA] });
    await pressControl('Dwarka');
    expect([DWARKA, VASNA].filter((point) => isInBounds(point, getMapBounds()))).toEqual([DWARKA]);
  });

  test('a query without results offers to add a pump', async () => {
    await searchFor('xyz');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add missing pump' })).toBeOnTheScreen();
  });
});
