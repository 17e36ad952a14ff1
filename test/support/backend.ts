import type { Role } from '@sorrel/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import { DEMO_PROJECT_ID } from '../../dev/emulatorEnvironment';
import {
  createFakeServerServices,
  type FakeServerServices,
} from '../../dev/functions/services/createFakeServerServices';
import type { ServerContext } from '../../functions/src/context';
import { createServerContext } from '../../functions/src/createServerContext';
import { appRouter } from '../../functions/src/router';
import { createTestEmail, requestIdToken, TEST_PASSWORD } from './authEmulator';

export type ApiCaller = ReturnType<typeof appRouter.createCaller>;

export interface TestUser {
  uid: string;
  email: string;
  idToken: string;
  api: ApiCaller;
}

interface TestUserOptions {
  role?: Role;
  isEmailVerified?: boolean;
  isSuspended?: boolean;
}

export interface TestBackend extends ServerContext {
  services: FakeServerServices;
  /** Calls the router in process; without `idToken` the caller is anonymous. */
  createCaller(idToken?: string, clientIp?: string): ApiCaller;
  createTestUser(options?: TestUserOptions): Promise<TestUser>;
  close(): Promise<void>;
}

/**
 * Creates the router's dependencies on an empty Firestore project that no other backend shares,
 * or on `projectId` when it is given.
 */
export function createTestBackend(projectId?: string): TestBackend {
  const backendId = randomUUID().slice(0, 8);
  const firestoreApp = initializeApp(
    { projectId: projectId ?? `demo-${backendId}` },
    `firestore-${backendId}`,
  );
  // The Auth emulator signs in to its default project only; unique addresses isolate the tests.
  const authApp = initializeApp({ projectId: DEMO_PROJECT_ID }, `auth-${backendId}`);
  const services = createFakeServerServices();
  const { firestore } = createServerContext(firestoreApp, services);
  const context = { ...createServerContext(authApp, services), firestore, services };

  const createCaller = (idToken?: string, clientIp?: string): ApiCaller =>
    // A function gives each call its own context, as each HTTP request has.
    appRouter.createCaller(() => ({ ...context, idToken, clientIp }));

  return {
    ...context,
    createCaller,
    async createTestUser({ isEmailVerified = true, ...claims } = {}) {
      const email = createTestEmail();
      const { uid } = await context.auth.createUser({
        email,
        password: TEST_PASSWORD,
        emailVerified: isEmailVerified,
      });
      if (Object.keys(claims).length > 0) await context.auth.setCustomUserClaims(uid, claims);
      const idToken = await requestIdToken({ email, password: TEST_PASSWORD });
      return { uid, email, idToken, api: createCaller(idToken) };
    },
    async close() {
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
    },
  };
}
