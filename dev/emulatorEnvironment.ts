import type { Environment } from '@/environment';

import { getPorts } from './ports';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from live services. */
export const DEMO_PROJECT_ID = 'demo-sorrel';

export interface EmulatorEnvironment extends Omit<Environment, 'supportEmail'> {
  authEmulatorUrl: string;
}

export function getEmulatorEnvironment(host: string, portOffset: number): EmulatorEnvironment {
  const ports = getPorts(portOffset);
  return {
    firebaseOptions: { apiKey: 'demo-api-key', projectId: DEMO_PROJECT_ID, appId: 'demo-app-id' },
    functionsUrl: `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/us-central1`,
    authEmulatorUrl: `http://${host}:${ports.auth}`,
  };
}
