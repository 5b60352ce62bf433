import { SECOND_MS } from '@geofence/contract';
import axios from 'axios';
import type { Network } from '../device/types';
import { ownError, RequestError } from './failure';

// Short enough to give up within the time that iOS grants a background wake.
const TIMEOUT_MS = 10 * SECOND_MS;

export interface ApiRequest<Reply = unknown> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  params?: object;
  /** A function is called anew for each attempt. */
  data?: object | (() => object);
  /** Tells this API's reply from other JSON, such as a captive portal's. */
  isReply?: (body: Partial<Reply>) => boolean;
  /** How long the server may hold the request on purpose. */
  waitMs?: number;
  signal?: AbortSignal;
}

export type Transport = <Reply>(
  request: ApiRequest<Reply>,
  accessToken?: string,
) => Promise<Reply>;

/** Sends single requests, and accepts only this API's own answers. */
export function createTransport(
  network: Network,
  onContact: (reached: boolean) => void,
): Transport {
  const http = axios.create({
    baseURL: network.serverUrl,
    validateStatus: null,
    ...(network.transport && { adapter: network.transport }),
  });

  const unreachable = (request: Pick<ApiRequest, 'signal'>) => {
    if (!request.signal?.aborted) {
      onContact(false);
    }
    return new RequestError({
      code: 'unreachable',
      message: 'The server could not be reached',
    });
  };

  return async (request, accessToken) => {
    const { url, method, params, data, signal, isReply, waitMs = 0 } = request;
    const { status, data: body } = await http
      .request({
        url,
        method,
        params,
        signal,
        data: typeof data === 'function' ? data() : data,
        timeout: TIMEOUT_MS + waitMs,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      })
      .catch(() => {
        throw unreachable(request);
      });

    const error = ownError(status, body);
    const isJson = typeof body === 'object' && body !== null;
    const succeeded =
      status < 300 &&
      (isReply
        ? isJson && isReply(body)
        : isJson || [202, 204].includes(status));
    if (!error && !succeeded) {
      throw unreachable(request);
    }
    onContact(true);
    if (error) {
      throw new RequestError(error);
    }
    return body;
  };
}
