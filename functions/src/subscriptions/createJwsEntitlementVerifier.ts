import { ENTITLEMENT_ALGORITHM, ENTITLEMENT_AUDIENCE, entitlementSchema } from '@sorrel/domain';
import { errors, jwtVerify } from 'jose';
import { createPublicKey } from 'node:crypto';

import type { EntitlementVerifier } from './EntitlementVerifier';

/** Without `publicKeyPem`, every entitlement is refused. */
export function createJwsEntitlementVerifier(
  publicKeyPem: string | undefined,
): EntitlementVerifier {
  const publicKey = publicKeyPem ? createPublicKey(publicKeyPem) : undefined;
  return {
    async verify(signedEntitlement) {
      if (!publicKey) return null;
      try {
        const { payload } = await jwtVerify(signedEntitlement, publicKey, {
          algorithms: [ENTITLEMENT_ALGORITHM],
          audience: ENTITLEMENT_AUDIENCE,
        });
        return entitlementSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
