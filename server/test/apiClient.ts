import { request, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ErrorBody } from '@geofence/contract';

export interface Reply<Body = unknown> {
  status: number;
  headers: IncomingHttpHeaders;
  body: Body & Partial<ErrorBody>;
}

export type Client = ReturnType<typeof apiClient>;

/** `send` gives any reply. The other methods give the body, and throw unless the reply is a success. */
export function apiClient(
  url: string,
  accessToken: () => string | undefined = () => undefined,
) {
  /** A string body goes as it is. Each call has its own connection, so restarts leave none stale. */
  function send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const token = accessToken();
    const payload = typeof body === 'string' ? body : JSON.stringify(body);
    const options = {
      method,
      agent: false,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload && {
          'content-type': 'application/json',
          'content-length': Buffer.byteLength(payload),
        }),
        ...headers,
      },
    };
    return new Promise<Reply<Body>>((resolve, reject) => {
      request(url + path, options, response =>
        text(response)
          .then(json => ({
            status: response.statusCode ?? 0,
            headers: response.headers,
            body: json ? JSON.parse(json) : undefined,
          }))
          .then(resolve, reject),
      )
        .on('error', reject)
        .end(payload);
    });
  }

  const succeeding =
    (method: string) =>
    async <Body>(path: string, body?: unknown): Promise<Body> => {
      const reply = await send<Body>(method, path, body);
      if (reply.status >= 300) {
        throw new Error(
          `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
        );
      }
      return reply.body;
    };

  return {
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}
