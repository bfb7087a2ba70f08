import { BackendError } from '@/lib/backend/backendError';
import { ListFullError } from '@/store/trip/ownedListStore';
import { MAX_POLYLINE_LENGTH } from '@domain/trips/plan';
import { MAX_SAVED_TRIP_COUNT, toSavedTripFields } from '@domain/trips/savedTrip';
import { flushPromises, startRuntime } from '@test/app/support/startRuntime';
import {
  buildPlannedTrip,
  buildSavedTrip,
  buildTruncatedPlan,
  buildVehicle,
  DWARKA,
  getRoutePoint,
  SURAT,
} from '@test/builders/trip';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const TRIP_FIELDS = toSavedTripFields(buildPlannedTrip());

describe('saved lists', () => {
  async function startWithTrips(trips = [buildSavedTrip()]) {
    const runtime = await startRuntime({ userId: 'driver-1', trips, vehicles: [buildVehicle()] });
    await runtime.stores.savedTrips.getState().refreshDocuments();
    await runtime.stores.vehicles.getState().refreshDocuments();
    return runtime;
  }

  function buildFullList(overrides = {}) {
    return Array.from({ length: MAX_SAVED_TRIP_COUNT }, (_, index) =>
      buildSavedTrip({ id: `trip-${index}`, ...overrides }),
    );
  }

  /** Starts a refresh, and returns a function that answers it with `documents`. */
  async function startSlowRefresh({ services, stores }) {
    let resolveList;
    services.backend.trips.listDocuments.mockReturnValueOnce(
      new Promise((resolve) => (resolveList = resolve)),
    );
    void stores.savedTrips.getState().refreshDocuments();
    await flushPromises();
    return (documents) => {
      resolveList(documents);
      return flushPromises();
    };
  }

  const getTripIds = (stores) => stores.savedTrips.getState().documents.map(({ id }) => id);

  it('lists the newest trip first', async () => {
    const { stores } = await startWithTrips([
      buildSavedTrip({ id: 'older', createdAt: 1 }),
      buildSavedTrip({ id: 'newer', createdAt: 2 }),
    ]);
    expect(getTripIds(stores)).toEqual(['newer', 'older']);
  });

  it('keeps the list through an offline restart and a failed refresh', async () => {
    const { storage } = (await startWithTrips()).services;
    const { stores } = await startRuntime({ userId: 'driver-1', storage, isOnline: false });
    await stores.savedTrips.getState().refreshDocuments();
    expect(stores.savedTrips.getState().documents).toEqual([buildSavedTrip()]);
  });

  it('erases trips and vehicles from storage on sign-out', async () => {
    const { services } = await startWithTrips();
    await services.backend.account.signOut();
    expect([...services.storage.values.values()].join()).not.toMatch(/Dwarka|Family car/);
  });

  it('discards a stored list that belongs to another user than the stored session', async () => {
    const { storage } = (await startWithTrips()).services;
    const state = { userId: 'driver-2', profile: null };
    await storage.setItem('vaaro/session', JSON.stringify({ version: 1, state }));
    const { stores } = await startRuntime({ userId: 'driver-2', storage });
    expect(stores.savedTrips.getState().documents).toBeNull();
  });

  it('ignores a response that arrives after another user has signed in', async () => {
    const runtime = await startWithTrips();
    const answerRefresh = await startSlowRefresh(runtime);
    await runtime.services.backend.account.signInWithToken('driver-2');
    await answerRefresh([buildSavedTrip()]);
    expect(runtime.stores.savedTrips.getState().documents).toBeNull();
  });

  it('does not restore a deleted trip from a refresh that started earlier', async () => {
    const runtime = await startWithTrips();
    const answerRefresh = await startSlowRefresh(runtime);
    void runtime.stores.savedTrips.getState().deleteDocument('trip-1');
    await flushPromises();
    await answerRefresh([buildSavedTrip()]);
    expect(getTripIds(runtime.stores)).toEqual([]);
  });

  it('does not queue a second refresh behind a slow one', async () => {
    const runtime = await startRuntime({ userId: 'driver-1' });
    const answerRefresh = await startSlowRefresh(runtime);
    void runtime.stores.savedTrips.getState().refreshDocuments();
    await answerRefresh([]);
    expect(runtime.services.backend.trips.listDocuments).toHaveBeenCalledTimes(1);
  });

  it('marks the list as unsynced after a save times out', async () => {
    const { services, stores } = await startWithTrips();
    services.backend.trips.saveDocument.mockRejectedValueOnce(
      new BackendError('deadline-exceeded'),
    );
    await expect(stores.savedTrips.getState().saveDocument('new', TRIP_FIELDS)).rejects.toThrow();
    expect(stores.savedTrips.getState().isSynced).toBe(false);
  });

  it('refuses a trip over the limit, even before the list has been fetched', async () => {
    const { services, stores } = await startRuntime({ userId: 'driver-1', trips: buildFullList() });
    await expect(stores.savedTrips.getState().saveDocument('new', TRIP_FIELDS)).rejects.toThrow(
      ListFullError,
    );
    expect(services.backend.trips.saveDocument).not.toHaveBeenCalled();
  });

  it('replaces a trip in a full list', async () => {
    const { services, stores } = await startWithTrips(buildFullList());
    await stores.savedTrips.getState().saveDocument('trip-3', { ...TRIP_FIELDS, destName: 'Bhuj' });
    expect(services.backend.trips.documents.get('trip-3').destName).toBe('Bhuj');
  });

  it('fits a full list of the largest trips in one Android storage value', async () => {
    // A backslash is the polyline character that JSON doubles.
    const routePolyline = '\\'.repeat(MAX_POLYLINE_LENGTH);
    const { services } = await startWithTrips(
      buildFullList({ ...buildTruncatedPlan(), routePolyline }),
    );
    const byteCount = Buffer.byteLength(services.storage.values.get('vaaro/savedTrips'));
    expect(byteCount).toBeGreaterThan(MAX_SAVED_TRIP_COUNT * MAX_POLYLINE_LENGTH);
    expect(byteCount).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });
});

describe('trip draft', () => {
  async function startWithDestinations(destinations) {
    const runtime = await startRuntime({ userId: 'driver-1' });
    const { setEndpoint } = runtime.stores.tripDraft.getState();
    destinations.forEach((destination) => setEndpoint('destination', destination));
    return { ...runtime, getDraft: runtime.stores.tripDraft.getState };
  }

  async function getDraftAfterRestart({ storage }) {
    return (await startRuntime({ userId: 'driver-1', storage })).stores.tripDraft.getState();
  }

  it('moves a repeated destination to the top of the recent ones', async () => {
    const { getDraft } = await startWithDestinations([DWARKA, SURAT, DWARKA]);
    expect(getDraft().recentDestinations).toEqual([DWARKA, SURAT]);
  });

  it('keeps the latest 6 of 7 same-named destinations', async () => {
    const destinations = [1, 2, 3, 4, 5, 6, 7].map((km) => ({ ...DWARKA, ...getRoutePoint(km) }));
    const { getDraft } = await startWithDestinations(destinations);
    expect(getDraft().recentDestinations).toEqual(destinations.slice(1).reverse());
  });

  it('remembers the vehicle across a restart', async () => {
    const { services, getDraft } = await startWithDestinations([]);
    const choice = { kind: 'saved', vehicleId: 'family-car' };
    getDraft().selectVehicle(choice);
    expect((await getDraftAfterRestart(services)).vehicleChoice).toEqual(choice);
  });

  it('does not carry a full cylinder over to the next launch', async () => {
    const { services, getDraft } = await startWithDestinations([]);
    getDraft().setStartFillPct(100);
    expect((await getDraftAfterRestart(services)).startFillPct).toBe(50);
  });

  it('clears the selected vehicle on sign-out', async () => {
    const { services, getDraft } = await startWithDestinations([]);
    getDraft().selectVehicle({ kind: 'unsaved', vehicle: TRIP_FIELDS.vehicle });
    await services.backend.account.signOut();
    expect(getDraft().vehicleChoice).toBeNull();
  });

  it('is erased when the account is deleted', async () => {
    const { stores, getDraft } = await startWithDestinations([DWARKA]);
    getDraft().setUnsavedVehicle(TRIP_FIELDS.vehicle);
    stores.session.setState({ deletedUserId: 'driver-1' });
    expect(getDraft()).toMatchObject({
      destination: null,
      recentDestinations: [],
      unsavedVehicle: null,
      vehicleChoice: null,
    });
  });
});
