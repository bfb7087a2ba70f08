/** A `LocationProvider` whose `permission`, `promptResult` and `position` a test can change. */
export function createFakeLocation({ position = null, permission, promptResult = 'granted' } = {}) {
  const location = {
    position,
    permission: permission ?? (position ? 'granted' : 'undetermined'),
    promptResult,
    getPermissionStatus: async () => location.permission,
    requestPermission: jest.fn(async () => (location.permission = location.promptResult)),
    getLastKnownFix: jest.fn(async () => null),
    getCurrentFix: jest.fn(async () => {
      if (!location.position) throw new Error('Location services are disabled');
      const { lat, lng, accuracyM = 20, isMocked = false } = location.position;
      return { lat, lng, accuracyM, isMocked };
    }),
  };
  return location;
}
