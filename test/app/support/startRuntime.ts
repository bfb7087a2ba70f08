import { createRuntime } from '@/store/runtime';
import { createFakeServices } from '@test/fakes/fakeServices';

/** Lets every promise settle that waits only on the fakes. Works with fake timers too. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** The app without a UI, on `createFakeServices(options)`, after its start-up requests. */
export async function startRuntime(options = {}) {
  const runtime = createRuntime(createFakeServices(options));
  await runtime.ready;
  await flushPromises();
  return runtime;
}
