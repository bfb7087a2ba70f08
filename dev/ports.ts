export const DEV_PROJECT_ID = 'demo-vaaro';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  phoneMetro: 8081,
  preview: 8082,
  smtp: 2525,
  inbox: 2580,
  // The Firebase CLI opens these for its own use.
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** Tests use other ports than `npm run dev`, so that both can run at once. */
export const TEST_PORT_OFFSET = '10000';

export type DevPorts = typeof DEFAULT_PORTS;

/** Adds `offset` to every port, so that several checkouts can run on one machine. */
export function getPorts(offset: number): DevPorts {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as DevPorts;
}

/** The ports of this Node process, from the environment variable `VAARO_PORT_OFFSET`. */
export function getConfiguredPorts(): DevPorts {
  return getPorts(Number(process.env.VAARO_PORT_OFFSET ?? 0));
}
