import { startEmulators } from '@dev/emulators/startEmulators';
import { TEST_PORT_OFFSET } from '@dev/ports';

export default async function setUpEmulators() {
  process.env.VAARO_PORT_OFFSET ??= TEST_PORT_OFFSET;
  const emulators = await startEmulators();
  return () => emulators.stop();
}
