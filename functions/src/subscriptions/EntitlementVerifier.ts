import type { Entitlement } from '@sorrel/domain';

export interface EntitlementVerifier {
  /** Resolves to `null` unless the billing provider signed `signedEntitlement`. */
  verify(signedEntitlement: string): Promise<Entitlement | null>;
}
