const BASE_PORTS = {
  auth: 9099,
  firestore: 9080,
  firestoreWebsocket: 9079,
  functions: 9001,
  hub: 9002,
  logging: 9003,
  eventarc: 9004,
  tasks: 9005,
  smtp: 9025,
  inbox: 9026,
  metro: 8081,
};

export type Ports = typeof BASE_PORTS;

/** Returns every local port, shifted by `portOffset` so that several checkouts can run at once. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORT_OFFSET = Number(process.env.SORREL_PORT_OFFSET ?? 0);

/** Tests have their own emulators, so that they never touch the data of `npm run dev`. */
export const TEST_PORT_OFFSET = DEV_PORT_OFFSET + 50;
