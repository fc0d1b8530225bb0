import { hash } from 'node:crypto';
import { displayName } from '@pathlamp/domain/accounts/user';
import {
  authApi,
  email,
  type Provider,
  PROVIDER_NAMES,
  type ProviderAnswer,
  PROVIDERS,
  returnAddresses,
} from '@pathlamp/domain/auth';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import { JOSEError, JWKSInvalid, JWKSTimeout } from 'jose/errors';
import { jwtVerify } from 'jose/jwt/verify';
import * as z from 'zod';
import type { Call } from '../../context';
import { discover } from '../../platform/openId';
import { spendNonce } from '../../queries/auth/identities';
import { invalid, Refusal } from '../../refusal';
import type { Settings } from '../../settings';

function clientsOf(settings: Settings) {
  return {
    google: {
      clientId: settings.GOOGLE_CLIENT_ID,
      issuer: settings.GOOGLE_ISSUER,
      otherNames: [settings.GOOGLE_ISSUER.replace(/^https?:\/\//, '')],
      asks: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
    },
    apple: {
      clientId: settings.APPLE_CLIENT_ID,
      issuer: settings.APPLE_ISSUER,
      otherNames: [],
      asks: { response_type: 'code id_token', scope: 'name email' },
    },
  };
}

export function offeredProviders(settings: Settings) {
  return PROVIDERS.filter((provider) => clientsOf(settings)[provider].clientId);
}

function clientFor({ settings }: Call, provider: Provider) {
  const { clientId, ...client } = clientsOf(settings)[provider];
  if (!clientId)
    throw invalid(message('auth.errors.providerNotOffered', { provider: PROVIDER_NAMES[provider] }));
  return { clientId, ...client };
}

/** The one address that an operator registers with each provider. */
export function providerReturnUrl({ PUBLIC_URL }: Settings) {
  return `${PUBLIC_URL}/api${authApi.returnFromProvider.path}`;
}

export function logProviderFailure({ log }: Call, provider: Provider, error: unknown) {
  log.warn({ provider, reason: String(error) }, 'A sign-in provider could not be used');
}

/** In the fragment, which a browser sends to no server and so to no log. */
function handOver(address: string, answer: Record<string, string>) {
  return `${address}#${new URLSearchParams(answer).toString()}`;
}

export async function addressOfProvider(
  call: Call,
  { provider, redirect_uri, state, nonce }: ParsedInputOf<typeof authApi.goToProvider>,
) {
  const { clientId, issuer, asks } = clientFor(call, provider);
  const [app] =
    Object.entries(returnAddresses(call.settings.PUBLIC_URL)).find(
      ([, address]) => address === redirect_uri,
    ) ?? [];
  if (!app) throw invalid(message('auth.errors.wrongOrigin', { address: call.settings.PUBLIC_URL }));
  const question = new URLSearchParams({
    ...asks,
    client_id: clientId,
    redirect_uri: providerReturnUrl(call.settings),
    response_mode: 'form_post',
    state: `${app}.${state}`,
    nonce,
  });
  try {
    // Apple takes a space only as %20.
    return `${(await discover(issuer)).authorization_endpoint}?${question.toString().replaceAll('+', '%20')}`;
  } catch (error) {
    logProviderFailure(call, provider, error);
    return handOver(redirect_uri, { state, error: 'temporarily_unavailable' });
  }
}

const appleUser = z.object({ name: z.object({ firstName: z.string(), lastName: z.string() }).partial() });

/** Apple posts the name as JSON beside the token, the first time only. Nobody signs it, so it is a mere suggestion. */
function nameIn(json: string) {
  try {
    const { firstName = '', lastName = '' } = appleUser.parse(JSON.parse(json)).name;
    return displayName.safeParse(`${firstName} ${lastName}`).data ?? displayName.parse(firstName);
  } catch {
    return undefined;
  }
}

const postedAnswer = z.object({
  state: z
    .string()
    .transform((state) => state.split('.'))
    .pipe(z.tuple([z.enum(['phone', 'web']), z.string().max(128)])),
  id_token: z.string().max(8000).exactOptional(),
  code: z.string().max(1000).exactOptional(),
  error: z.string().max(100).exactOptional(),
  user: z.string().max(2000).transform(nameIn).optional().catch(undefined),
});

export function addressOfApp({ settings }: Call, form: unknown) {
  const { data } = postedAnswer.safeParse(form);
  const addresses = returnAddresses(settings.PUBLIC_URL);
  if (!data) return handOver(addresses.web, { error: 'invalid_request' });
  const { user: name, ...answer } = data;
  const [app, state] = answer.state;
  return handOver(addresses[app], { ...answer, state, ...(name && { name }) });
}

const claims = z.object({
  sub: z.string().min(1).max(255),
  exp: z.number(),
  nonce: z.string(),
  email: email.optional().catch(undefined),
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional().catch(undefined),
});

/** Google checks an address elsewhere only once, and it may have changed hands since. `hd` says that Google hosts it. */
function vouchesForEmail(provider: Provider, { email = '', email_verified, hd }: z.output<typeof claims>) {
  return email_verified && (provider !== 'google' || Boolean(hd) || /@(gmail|googlemail)\.com$/.test(email));
}

function badToken(provider: Provider) {
  return new Refusal(
    400,
    'bad_id_token',
    message('auth.errors.badIdToken', { provider: PROVIDER_NAMES[provider] }),
  );
}

function isTokensFault(error: unknown) {
  return (
    error instanceof JOSEError &&
    ![JOSEError, JWKSTimeout, JWKSInvalid].some(({ code }) => code === error.code)
  );
}

/** Who a provider says this is, provided that the caller holds the secret with which the sign-in began. */
export async function readIdToken(call: Call, { provider, idToken, nonce }: ProviderAnswer) {
  const { clientId, issuer, otherNames } = clientFor(call, provider);
  const expected = {
    algorithms: ['RS256'],
    issuer: [issuer, ...otherNames],
    audience: clientId,
    currentDate: call.now,
  };
  const { payload } = await discover(issuer)
    .then(({ keys }) => jwtVerify(idToken, keys, expected))
    .catch((error: unknown) => {
      if (isTokensFault(error)) throw badToken(provider);
      logProviderFailure(call, provider, error);
      throw new Refusal(
        503,
        'provider_unreachable',
        message('auth.errors.providerUnreachable', { provider: PROVIDER_NAMES[provider] }),
      );
    });
  const { data } = claims.safeParse(payload);
  if (data?.nonce !== hash('sha256', nonce)) throw badToken(provider);
  return {
    provider,
    subject: data.sub,
    email: data.email,
    emailVerified: vouchesForEmail(provider, data),
    nonce: data.nonce,
    expiresAt: new Date(data.exp * 1000),
  };
}

export type IdToken = Awaited<ReturnType<typeof readIdToken>>;

export async function spendIdToken({ db }: Call, { provider, nonce, expiresAt }: IdToken) {
  if (!(await spendNonce(db, nonce, expiresAt))) throw badToken(provider);
}
