import { startRuntime } from '@test/app/support/startRuntime';

const position = { lat: 23.03, lng: 72.57 };

it('does not prompt for the permission when it refreshes', async () => {
  const { stores, services } = await startRuntime();
  await stores.location.getState().refreshPosition();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('keeps the last known fix when no new fix arrives', async () => {
  const { stores, services } = await startRuntime({ permission: 'granted' });
  services.location.getLastKnownFix.mockResolvedValue(position);
  await stores.location.getState().refreshPosition();
  expect(stores.location.getState()).toMatchObject({ position, hasFixFailed: true });
});

it('discards the position when the permission is revoked', async () => {
  const { stores, services } = await startRuntime({ position });
  await stores.location.getState().refreshPosition();
  services.location.permission = 'denied';
  await stores.location.getState().refreshPosition();
  expect(stores.location.getState()).toMatchObject({ permission: 'denied', position: null });
});
