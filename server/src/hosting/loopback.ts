import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** Whether a host name or address stays on this machine. IPv6 may be in a URL's brackets. */
export function isLoopback(host: string) {
  const address = host.replace(/^\[(.*)]$/, '$1');
  return (
    address.toLowerCase() === 'localhost' ||
    LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
  );
}
