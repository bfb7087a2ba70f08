import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { createApp } from '@/app/createApp';
import { ThemedNavigation } from '@/app/navigation/ThemedNavigation';
import { createRuntime } from '@/store/runtime';
import { createFakeServices } from '@test/fakes/fakeServices';

import { flushPromises } from './startRuntime';

// Query results reach components within the same `act` instead of on a later timer.
notifyManager.setScheduler(queueMicrotask);

/** Launches the whole app on `createFakeServices(options)`, and returns its runtime. */
export function renderApp(options = {}) {
  const { RootComponent, runtime } = createApp(createFakeServices(options));
  return renderRuntime(runtime, <RootComponent />);
}

/** Launches the app with the route `name` on top of the tabs, and returns its runtime. */
export function renderRoute(name, params, options = {}) {
  return renderRoutes([{ name: 'Tabs' }, { name, params }], options);
}

export function renderTab(tabName, options = {}) {
  return renderRoutes([{ name: 'Tabs', params: { screen: tabName } }], options);
}

/** Runs `action`, such as a change to a fake, and waits for the updates that it causes. */
export function actAndFlush(action = () => undefined) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Presses the control with the accessible `name`, and waits for the updates that it causes. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await actAndFlush();
}

function renderRoutes(routes, options) {
  const runtime = createRuntime(createFakeServices(options));
  return renderRuntime(
    runtime,
    <AppProviders runtime={runtime}>
      <ThemedNavigation initialState={{ routes }} />
    </AppProviders>,
  );
}

async function renderRuntime(runtime, element) {
  render(element);
  // The first flush hydrates the stores; the second answers the requests of the mounted screen.
  await actAndFlush();
  await actAndFlush();
  return runtime;
}
