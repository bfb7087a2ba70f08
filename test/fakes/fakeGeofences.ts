/** A `GeofenceMonitor` that records its `regions`. `enterRegion` delivers an entry event. */
export function createFakeGeofences({ backgroundLocationPermission = 'undetermined' } = {}) {
  const geofences = {
    permission: backgroundLocationPermission,
    promptResult: 'granted',
    regions: [],
    getPermissionStatus: async () => geofences.permission,
    requestPermission: jest.fn(async () => (geofences.permission = geofences.promptResult)),
    setRegions: jest.fn(async (regions) => void (geofences.regions = regions)),
    setEntryHandler: (handler) => void (geofences.enterRegion = handler),
  };
  return geofences;
}
