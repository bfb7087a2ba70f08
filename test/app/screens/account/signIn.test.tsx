import { fireEvent, screen } from '@testing-library/react-native';

import { BackendError } from '@/lib/backend/backendError';
import { actAndFlush, pressControl, renderTab } from '@test/app/support/renderApp';
import { FAKE_GRANT } from '@test/fakes/fakeSignInBrowser';

const EXCHANGE_RESPONSE = { customToken: 'driver-1' };

async function openSignIn({ signInLabel = 'Sign in', ...options } = {}) {
  const exchange = jest.fn(async () => EXCHANGE_RESPONSE);
  const callables = { exchangeAuthorizationCode: exchange };
  const { services, stores } = await renderTab('Settings', { callables, ...options });
  await pressControl(signInLabel);
  return {
    exchange,
    openPage: services.signInBrowser.requestAuthorization,
    signInWithToken: services.backend.account.signInWithToken,
    getUserId: () => stores.session.getState().userId,
  };
}

const advanceSeconds = (seconds) => actAndFlush(() => jest.advanceTimersByTime(seconds * 1000));
const resolveAfter = (seconds, value) => () =>
  new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));

it("exchanges the page's grant and returns to the previous screen", async () => {
  const { exchange } = await openSignIn();
  await pressControl('Continue');
  expect(exchange).toHaveBeenCalledWith(FAKE_GRANT);
  expect(screen.getByText('Signed in')).toBeOnTheScreen();
  expect(screen.queryByText('Help the next driver')).toBeNull();
});

it("opens the page in the app's language", async () => {
  const { openPage } = await openSignIn({ language: 'gu', signInLabel: 'સાઇન ઇન કરો' });
  await pressControl('આગળ વધો');
  expect(openPage).toHaveBeenCalledWith('gu');
});

it('opens the page once for a double tap', async () => {
  const { openPage } = await openSignIn();
  const button = screen.getByRole('button', { name: 'Continue' });
  fireEvent.press(button);
  fireEvent.press(button);
  await actAndFlush();
  expect(openPage).toHaveBeenCalledTimes(1);
});

describe('failures', () => {
  it('leaves a guest when the page is closed', async () => {
    const { openPage, getUserId } = await openSignIn();
    openPage.mockResolvedValueOnce(null);
    await pressControl('Continue');
    expect(screen.getByText(/Sign-in was not finished/)).toBeOnTheScreen();
    expect(getUserId()).toBeNull();
  });

  it('does not open the page while offline', async () => {
    const { openPage } = await openSignIn({ isOnline: false });
    await pressControl('Continue');
    expect(screen.getByText(/Could not reach sign-in/)).toBeOnTheScreen();
    expect(openPage).not.toHaveBeenCalled();
  });

  it('opens the page again after a refused code', async () => {
    const { exchange, openPage } = await openSignIn();
    exchange.mockRejectedValueOnce(new BackendError('unauthenticated'));
    await pressControl('Continue');
    expect(screen.getByText(/We could not sign you in/)).toBeOnTheScreen();
    await pressControl('Try again');
    expect(openPage).toHaveBeenCalledTimes(2);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])('%i s after a network failure, a retry ends with %i page visits', async (seconds, count) => {
    const { exchange, openPage, getUserId } = await openSignIn();
    exchange.mockRejectedValueOnce(new BackendError('unavailable'));
    await pressControl('Continue');
    await advanceSeconds(seconds);
    await pressControl('Try again');
    expect(openPage).toHaveBeenCalledTimes(count);
    expect(getUserId()).toBe('driver-1');
  });

  it('does not exchange the code again when only the last request failed', async () => {
    const { exchange, signInWithToken, getUserId } = await openSignIn();
    signInWithToken.mockRejectedValueOnce(new BackendError('unavailable'));
    await pressControl('Continue');
    await pressControl('Try again');
    expect(exchange).toHaveBeenCalledTimes(1);
    expect(getUserId()).toBe('driver-1');
  });
});

describe('timeout', () => {
  it('shows a spinner for 15 s of a slow exchange, then offers a retry', async () => {
    const { exchange } = await openSignIn();
    exchange.mockImplementationOnce(resolveAfter(20, EXCHANGE_RESPONSE));
    await pressControl('Continue');
    await advanceSeconds(14);
    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
    await advanceSeconds(1);
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('signs in when the response arrives after the timeout', async () => {
    const { exchange } = await openSignIn();
    exchange.mockImplementationOnce(resolveAfter(20, EXCHANGE_RESPONSE));
    await pressControl('Continue');
    await advanceSeconds(20);
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  it('does not count the time spent on the page', async () => {
    const { openPage } = await openSignIn();
    openPage.mockImplementationOnce(resolveAfter(300, FAKE_GRANT));
    await pressControl('Continue');
    await advanceSeconds(200);
    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });
});
