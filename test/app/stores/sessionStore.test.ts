import { BackendError } from '@/lib/backend/backendError';
import { flushPromises, startRuntime } from '@test/app/support/startRuntime';

const USER_ID = 'driver-1';
const DELETED_SESSION = { userId: null, profile: null, deletedUserId: USER_ID };

async function startSignedIn(options = {}) {
  const { services, stores } = await startRuntime({ userId: USER_ID, ...options });
  return { ...services, ...stores };
}

function returnToForeground(appVisibility) {
  appVisibility.setValue(false);
  appVisibility.setValue(true);
  return flushPromises();
}

it('keeps the user and the role over a restart without a network', async () => {
  const { storage } = await startSignedIn({ role: 'moderator' });
  const { session } = await startSignedIn({ storage, isOnline: false });
  expect(session.getState()).toMatchObject({ userId: USER_ID, profile: { role: 'moderator' } });
});

it('follows a role change when the app returns to the foreground', async () => {
  const { backend, appVisibility, session } = await startSignedIn({ role: 'moderator' });
  backend.data.profile = { role: 'driver', language: 'en' };
  await returnToForeground(appVisibility);
  expect(session.getState().profile.role).toBe('driver');
});

it('ignores a profile that arrives after sign-out', async () => {
  const { backend, session } = await startSignedIn({ role: 'moderator' });
  await Promise.all([session.getState().refreshProfile(), backend.account.signOut()]);
  expect(session.getState().profile).toBeNull();
});

describe('language', () => {
  it('is not saved while the account already has it', async () => {
    const { backend } = await startSignedIn({ language: 'gu' });
    expect(backend.account.savePreferences).not.toHaveBeenCalledWith(USER_ID, { language: 'gu' });
  });

  it('is saved to the account when it changes', async () => {
    const { backend, settings } = await startSignedIn();
    settings.getState().setLanguage('gu');
    await flushPromises();
    expect(backend.account.savePreferences).toHaveBeenCalledWith(USER_ID, { language: 'gu' });
  });

  it('is saved once the network returns after an offline change', async () => {
    const { backend, network, settings } = await startSignedIn({ isOnline: false });
    settings.getState().setLanguage('hi');
    await flushPromises();
    network.setValue(true);
    await flushPromises();
    expect(backend.account.savePreferences).toHaveBeenCalledWith(USER_ID, { language: 'hi' });
  });
});

describe('deletion', () => {
  it('signs out an account that was deleted elsewhere', async () => {
    const { backend, appVisibility, session } = await startSignedIn();
    backend.data.profile = null;
    await returnToForeground(appVisibility);
    expect(session.getState()).toMatchObject(DELETED_SESSION);
    expect(backend.userId.getValue()).toBeNull();
  });

  it('leaves neither the user id nor a favourite in storage', async () => {
    const callables = { deleteAccount: () => ({}) };
    const { storage, session, favorites } = await startSignedIn({ callables });
    favorites.getState().toggleFavorite('favorite-station');
    await session.getState().deleteAccount();
    await flushPromises();
    expect(JSON.stringify([...storage.values])).not.toMatch(/driver-1|favorite-station/);
  });

  it('keeps the session when the request fails', async () => {
    const callables = { deleteAccount: () => Promise.reject(new BackendError('unavailable')) };
    const { session } = await startSignedIn({ callables });
    await expect(session.getState().deleteAccount()).rejects.toThrow();
    expect(session.getState()).toMatchObject({ userId: USER_ID, deletedUserId: null });
  });

  it('is signalled at the next launch when its response was lost', async () => {
    const callables = {
      deleteAccount: () => Promise.reject(new BackendError('deadline-exceeded')),
    };
    const { storage, session } = await startSignedIn({ callables });
    await expect(session.getState().deleteAccount()).rejects.toThrow();
    const { stores } = await startRuntime({ storage });
    expect(stores.session.getState()).toMatchObject(DELETED_SESSION);
  });

  it('is not signalled by a sign-out after a request that never reached the server', async () => {
    const { backend, network, session } = await startSignedIn({ isOnline: false });
    await expect(session.getState().deleteAccount()).rejects.toThrow();
    network.setValue(true);
    await flushPromises();
    await backend.account.signOut();
    expect(session.getState().deletedUserId).toBeNull();
  });

  it('is not signalled by a sign-out', async () => {
    const { backend, session } = await startSignedIn();
    await backend.account.signOut();
    expect(session.getState()).toMatchObject({ userId: null, deletedUserId: null });
  });
});
