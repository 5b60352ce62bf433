import { BlockList, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');
const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded-.*|x-original-.*|.*-(real|client|connecting)-ip)$/;

/** Whether a host name or address stays on this machine. IPv6 may be in a URL's brackets. */
export function isLoopback(host: string) {
  const address = host.replace(/^\[(.*)]$/, '$1');
  return (
    address.toLowerCase() === 'localhost' ||
    LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
  );
}

/** Whether a request came from this machine, straight to a server that only this machine can reach. */
export function isFromThisMachine({ server, headers }: FastifyRequest) {
  const bound = server.addresses();
  return (
    bound.length > 0 &&
    bound.every(at => typeof at === 'object' && isLoopback(at.address)) &&
    isLoopback(headers.host?.replace(/:\d+$/, '') ?? '') &&
    !Object.keys(headers).some(name => FORWARDING_HEADER.test(name))
  );
}
