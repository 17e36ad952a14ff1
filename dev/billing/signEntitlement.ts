import { p256 } from '@noble/curves/nist.js';
import { hexToBytes } from '@noble/curves/utils.js';
import { type Entitlement, ENTITLEMENT_ALGORITHM, ENTITLEMENT_AUDIENCE } from '@sorrel/domain';

import { DEV_ENTITLEMENT_PRIVATE_KEY_HEX } from './entitlementKeys';

function encodeBase64Url(binaryText: string): string {
  return btoa(binaryText).replace(/=+$/, '').replace(/\+/g, '-').replace(/\//g, '_');
}

/** Returns a compact JWS. jose cannot sign here, because Hermes has no Web Crypto. */
export function signEntitlement(
  entitlement: Entitlement,
  privateKeyHex: string = DEV_ENTITLEMENT_PRIVATE_KEY_HEX,
): string {
  const signingInput = [
    { alg: ENTITLEMENT_ALGORITHM },
    { ...entitlement, aud: ENTITLEMENT_AUDIENCE },
  ]
    .map((part) => encodeBase64Url(JSON.stringify(part)))
    .join('.');
  const signature = p256.sign(new TextEncoder().encode(signingInput), hexToBytes(privateKeyHex));
  return `${signingInput}.${encodeBase64Url(String.fromCharCode(...signature))}`;
}
