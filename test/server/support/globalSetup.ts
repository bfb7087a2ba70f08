import { startEmulators } from '@dev/emulators/startEmulators';

export default async function setUpEmulators() {
  // Differs from the ports of `npm run dev`, so that both can run at once.
  process.env.VAARO_PORT_OFFSET ??= '10000';
  const emulators = await startEmulators();
  return () => emulators.stop();
}
