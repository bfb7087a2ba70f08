import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws for the first of `ports` on which this process cannot listen. */
export async function assertPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Port ${port} is unavailable (${error.code}). Stop the program that uses it, or move ` +
          'every port with an environment variable such as VAARO_PORT_OFFSET=100.',
      );
    });
    await once(server.close(), 'close');
  }
}
