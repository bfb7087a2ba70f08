import { BackendError } from '@/lib/backend/backendError';
import { createEmptyEstimate } from '@domain/estimates/estimate';
import { isInBounds } from '@domain/geo/bounds';
import { HOUR_MS } from '@domain/time';
import { buildStation } from '@test/builders/station';

import { createFakeObservable } from './fakeObservable';

/**
 * An in-memory `Backend` that rejects while `network` is offline. A test changes `data`, or sets
 * `callables[name]` to a function from the request to the response.
 */
export function createFakeBackend(network, options = {}) {
  const { stations = [buildStation()], estimates = [], typicalMinutes = {} } = options;
  const { role = 'driver', language = 'en' } = options;
  const profile = { role, language, ...options.profile };
  const data = { stations, estimates, typicalMinutes, profile };
  const userId = createFakeObservable(options.userId ?? null);
  const callables = { ...createReadCallables(data), ...options.callables };

  const createRequest = (respond) =>
    jest.fn(async (...parameters) => {
      if (!network.getValue()) throw new BackendError('unavailable');
      return respond(...parameters);
    });

  function createCollection(initialDocuments = [], fixedFields = {}) {
    const documents = new Map(
      initialDocuments.map((document) => [document.id, { userId: options.userId, ...document }]),
    );
    return {
      documents,
      listDocuments: createRequest((ownerId) =>
        [...documents.values()].filter((document) => document.userId === ownerId),
      ),
      saveDocument: createRequest((ownerId, id, fields) => {
        documents.set(id, { ...fields, ...fixedFields, id, userId: ownerId });
      }),
      deleteDocument: createRequest((id) => void documents.delete(id)),
    };
  }

  return {
    data,
    callables,
    userId,
    callFunction: createRequest((name, request) => callables[name](request)),
    fetchStations: createRequest(() => data.stations),
    account: {
      subscribeToUserId: userId.subscribe,
      /** The token is the id of the user that it signs in. */
      signInWithToken: createRequest(userId.setValue),
      signOut: jest.fn(async () => userId.setValue(null)),
      fetchProfile: createRequest(() => data.profile),
      savePreferences: createRequest(() => undefined),
    },
    vehicles: createCollection(options.vehicles),
    trips: createCollection(options.trips, { createdAt: Date.now() }),
    corrections: createCollection(options.corrections, { createdAt: Date.now(), state: 'pending' }),
  };
}

export function getResponseTimes() {
  return { serverTime: Date.now(), readAt: Date.now() };
}

function createReadCallables(data) {
  const isStationInBounds = (stationId, bounds) =>
    data.stations.some((station) => station.id === stationId && isInBounds(station, bounds));
  return {
    getWaitEstimates: ({ bounds }) => ({
      ...getResponseTimes(),
      estimates: data.estimates
        .filter(({ stationId }) => isStationInBounds(stationId, bounds))
        .map((estimate) => ({ ...estimate })),
    }),
    getTypicalWaits: () => ({
      validUntil: Date.now() + HOUR_MS,
      minutesByStationId: data.typicalMinutes,
    }),
    getStationDetail: ({ stationId }) => ({
      ...getResponseTimes(),
      estimate:
        data.estimates.find((estimate) => estimate.stationId === stationId) ??
        createEmptyEstimate(stationId),
      reports: [],
      typicalWaits: null,
    }),
  };
}
