import type { Tokens } from '@geofence/contract';
import type { Secrets } from '../device/types';
import type { EndReason } from '../store/slices/sessionSlice';
import { failureOf, RequestError } from './failure';
import type { ApiRequest, Transport } from './transport';

export interface ApiClient {
  /** Sends as the signed-in user. Rejects with an error that `failureOf` explains. */
  request<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
}

export const hasTokens = (body: Partial<Tokens>) =>
  Boolean(body.accessToken && body.refreshToken);

export const storeTokens = (
  secrets: Secrets,
  { accessToken, refreshToken }: Tokens,
) => secrets.write(JSON.stringify({ accessToken, refreshToken }));

interface ClientOptions {
  send: Transport;
  secrets: Secrets;
  currentSignIn(): string | null;
  onSignInEnded(reason: EndReason): Promise<void>;
}

const signedOut = () =>
  new RequestError({ code: 'unauthenticated', message: 'Signed out' });

export function createClient(options: ClientOptions): ApiClient {
  let latest: ReturnType<typeof clientForSignIn> | undefined;
  return {
    async request(request) {
      const signInId = options.currentSignIn();
      if (!signInId) {
        throw signedOut();
      }
      if (latest?.signInId !== signInId) {
        latest = clientForSignIn(signInId, options);
      }
      return latest.request(request);
    },
  };
}

/** Bound to one sign-in, so that a slow request can never act for the next user. */
function clientForSignIn(
  signInId: string,
  { send, secrets, currentSignIn, onSignInEnded }: ClientOptions,
) {
  let accessToken: string | undefined;
  let renewal: Promise<string> | undefined;

  async function whileSignedIn<Result>(work: Promise<Result>) {
    const [outcome] = await Promise.allSettled([work]);
    if (currentSignIn() !== signInId) {
      throw signedOut();
    }
    if (outcome.status === 'fulfilled') {
      return outcome.value;
    }
    if (failureOf(outcome.reason).code === 'account_disabled') {
      await onSignInEnded('disabled');
    }
    throw outcome.reason;
  }

  async function expire(): Promise<never> {
    if (currentSignIn() === signInId) {
      await onSignInEnded('expired');
    }
    throw signedOut();
  }

  async function storedTokens(): Promise<Tokens> {
    const secret = await whileSignedIn(secrets.read());
    return secret ? JSON.parse(secret) : expire();
  }

  async function renew() {
    const { refreshToken } = await storedTokens();
    const tokens = await whileSignedIn(
      send<Tokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
        isReply: hasTokens,
      }),
    ).catch(error =>
      failureOf(error).code === 'unauthenticated'
        ? expire()
        : Promise.reject(
            // A failed refresh says nothing about the request that needed it.
            new RequestError({ ...failureOf(error), code: 'unreachable' }),
          ),
    );
    // Stored before use: the server honours the old token only until then.
    await storeTokens(secrets, tokens);
    accessToken = tokens.accessToken;
    return accessToken;
  }

  async function request<Reply>(call: ApiRequest<Reply>) {
    const tried = (accessToken ??= (await storedTokens()).accessToken);
    try {
      return await whileSignedIn(send(call, tried));
    } catch (error) {
      if (failureOf(error).code !== 'unauthenticated') {
        throw error;
      }
    }
    if (accessToken === tried) {
      renewal ??= renew().finally(() => (renewal = undefined));
    }
    return whileSignedIn(send(call, await (renewal ?? accessToken)));
  }

  return { signInId, request };
}
