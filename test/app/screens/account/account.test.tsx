import { screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { pressControl, renderTab } from '@test/app/support/renderApp';

async function openSettings(options = {}) {
  const deleteAccount = jest.fn(async () => ({}));
  await renderTab('Settings', { userId: 'driver-1', callables: { deleteAccount }, ...options });
  return { deleteAccount };
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete');
}

describe('account card', () => {
  it('offers a guest sign-in and no account action', async () => {
    await openSettings({ userId: null });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
  });

  it.each([
    [{ maskedContact: '•••••• 2345' }, '•••••• 2345'],
    [{ role: 'moderator' }, 'Moderator'],
    [{ isSuspended: true }, /suspended this account/],
  ])('for the profile %j, shows %s', async (profile, text) => {
    await openSettings({ profile });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it.each([
    ['Yes, sign out', 'You are a guest'],
    ['Cancel', 'Signed in'],
  ])('after "%s", shows "%s"', async (answer, text) => {
    await openSettings();
    await pressControl('Sign out');
    await pressControl(answer);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('returns to Settings as a guest', async () => {
    const { deleteAccount } = await openSettings();
    await pressControl('Delete account');
    await confirmDeletion();
    expect(deleteAccount).toHaveBeenCalledTimes(1);
    expect(screen.getByText('You are a guest')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { deleteAccount } = await openSettings();
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressControl('Cancel');
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('shows a failure and succeeds on the second attempt', async () => {
    const { deleteAccount } = await openSettings();
    deleteAccount.mockRejectedValueOnce(new BackendError('deadline-exceeded'));
    await pressControl('Delete account');
    await confirmDeletion();
    expect(screen.getByText(/The network is too slow/)).toBeOnTheScreen();
    await confirmDeletion();
    expect(screen.getByText('You are a guest')).toBeOnTheScreen();
  });

  it('tells a suspended driver that the suspension stays', async () => {
    await openSettings({ profile: { isSuspended: true } });
    await pressControl('Delete account');
    expect(screen.getByText('Your suspension')).toBeOnTheScreen();
  });
});
