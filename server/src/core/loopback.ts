import type { FastifyRequest } from 'fastify';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|\[::1\]|127(\.\d+){3})(:\d+)?$/i;
const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded-.*|x-original-.*|.*-(real|client|connecting)-ip)$/;

/** Whether a request came from this machine, straight to a server that only this machine can reach. */
export function isFromThisMachine({ server, headers }: FastifyRequest) {
  const bound = server.addresses();
  return (
    bound.length > 0 &&
    bound.every(
      at => typeof at === 'object' && LOOPBACK_ADDRESS.test(at.address),
    ) &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    !Object.keys(headers).some(name => FORWARDING_HEADER.test(name))
  );
}
