import { fromByteArray, IPv6 } from 'ipaddr.js';
import type { IncomingMessage } from 'node:http';

const NETWORK_PREFIX_BYTES = 8;

/**
 * Returns the address that a request is limited by. Google's front end appends the peer address to
 * `X-Forwarded-For`, and earlier entries come from the client. An IPv6 client can choose any
 * address of its /64 network, so the network's address stands for all of them.
 */
export function getClientIp({ headers }: Pick<IncomingMessage, 'headers'>): string | undefined {
  const peerIp = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  if (peerIp === undefined || !IPv6.isValid(peerIp)) return peerIp;
  const address = IPv6.parse(peerIp);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return fromByteArray(address.toByteArray().fill(0, NETWORK_PREFIX_BYTES)).toNormalizedString();
}
