import { addMinutes } from 'date-fns/addMinutes';
import { SignJWT } from 'jose/jwt/sign';
import * as z from 'zod';
import type { Call } from '../../context';
import { askProvider, discover } from '../../platform/openId';
import { type Identity, saveRefreshToken } from '../../queries/auth/identities';
import { logProviderFailure, providerReturnUrl } from './providers';

// The App Store asks that deleting an account also revokes the app's access to its Apple ID.
// Neither signing in nor deleting fails when Apple can't be told.

async function askApple(
  { settings, now }: Call,
  address: 'token_endpoint' | 'revocation_endpoint',
  fields: Record<string, string>,
) {
  const { APPLE_CLIENT_ID, APPLE_ISSUER, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_CLIENT_ID || !APPLE_PRIVATE_KEY) return undefined;
  const secret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, 5))
    .sign(APPLE_PRIVATE_KEY);
  const url = (await discover(APPLE_ISSUER))[address];
  return askProvider(url, { ...fields, client_id: APPLE_CLIENT_ID, client_secret: secret });
}

const granted = z.object({ refresh_token: z.string() });

export async function keepAppleAccess(call: Call, identity: Identity, code: string) {
  try {
    const response = await askApple(call, 'token_endpoint', {
      grant_type: 'authorization_code',
      code,
      redirect_uri: providerReturnUrl(call.settings),
    });
    if (response)
      await saveRefreshToken(call.db, identity, granted.parse(await response.json()).refresh_token);
  } catch (error) {
    logProviderFailure(call, 'apple', error);
  }
}

export async function revokeAppleAccess(call: Call, token: string) {
  await askApple(call, 'revocation_endpoint', { token, token_type_hint: 'refresh_token' }).catch(
    (error: unknown) => logProviderFailure(call, 'apple', error),
  );
}
