import { getClientIp } from './clientIp';

test.each([
  ['the only entry', '192.0.2.1', '192.0.2.1'],
  ['the entry after those of the client', '198.51.100.7, 203.0.113.9,192.0.2.1', '192.0.2.1'],
  ['the /64 network of an IPv6 address', '2001:db8:0:1:a:b:c:d', '2001:db8:0:1:0:0:0:0'],
  ['the /64 network of an abbreviated IPv6 address', '2001:db8::7', '2001:db8:0:0:0:0:0:0'],
  ['the IPv4 address inside an IPv6 address', '::ffff:192.0.2.1', '192.0.2.1'],
  ['undefined without the header', undefined, undefined],
])('returns %s', (_description, header, expectedIp) => {
  expect(getClientIp({ headers: { 'x-forwarded-for': header } })).toBe(expectedIp);
});
