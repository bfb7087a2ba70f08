import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { pressControl, renderApp } from '@test/app/support/renderApp';
import { createFakeStorage } from '@test/fakes/fakeStorage';

jest.mock('expo-localization');

function launchFreshInstall({ deviceLanguages = ['en'], ...options } = {}) {
  getLocales.mockReturnValue(deviceLanguages.map((languageCode) => ({ languageCode })));
  return renderApp({ storage: createFakeStorage(), ...options });
}

async function advanceToLocationStep() {
  await pressControl('Continue');
  await pressControl('I understand');
}

it('preselects the first supported device language', async () => {
  await launchFreshInstall({ deviceLanguages: ['mr', 'gu', 'en'] });
  expect(screen.getByRole('radio', { name: 'ગુજરાતી' })).toBeChecked();
});

it('preselects English when no device language is supported', async () => {
  await launchFreshInstall({ deviceLanguages: ['ta'] });
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

it('switches the text as soon as a language is selected', async () => {
  await launchFreshInstall();
  await pressControl('हिन्दी', 'radio');
  expect(screen.getByRole('button', { name: 'आगे बढ़ें' })).toBeOnTheScreen();
});

it('shows the safety notice after the language', async () => {
  await launchFreshInstall();
  await pressControl('Continue');
  expect(screen.getByText(/only when it is safe/)).toBeOnTheScreen();
});

it('explains the location permission before requesting it', async () => {
  const { services } = await launchFreshInstall();
  await advanceToLocationStep();
  expect(services.location.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow location');
  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('opens the map when the permission is denied', async () => {
  await launchFreshInstall({ promptResult: 'denied' });
  await advanceToLocationStep();
  await pressControl('Allow location');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('is not shown again after a restart', async () => {
  const { services } = await launchFreshInstall();
  await advanceToLocationStep();
  await pressControl('Not now');
  screen.unmount();

  await renderApp({ storage: services.storage });
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
