import axios, { type AxiosAdapter } from 'axios';

const send = axios.getAdapter('xhr');

/**
 * Goes round the browser's cache, which holds a request back while another tab has one open to the
 * same address. An alert would otherwise wait for that tab's long poll to end.
 */
export const transport: AxiosAdapter = request => {
  request.headers.set('Cache-Control', 'no-cache');
  return send(request);
};
