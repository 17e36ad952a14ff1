import { DEMO_PROJECT_ID } from '../emulatorEnvironment';
import { getPorts, LOOPBACK_HOST } from '../ports';

/** Points every firebase-admin app that this process creates afterwards at the emulators. */
export function setAdminEnvironment(portOffset: number): void {
  const ports = getPorts(portOffset);
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
