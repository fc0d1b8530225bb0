import { createRemoteJWKSet } from 'jose/jwks/remote';
import * as z from 'zod';

const TIMEOUT_MS = 5000;

const published = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});

/** Reads from a provider or, given fields, posts them as a form. */
export async function askProvider(url: string, fields?: Record<string, string>) {
  const response = await fetch(url, {
    ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response;
}

async function fetchConfiguration(issuer: string) {
  const response = await askProvider(`${issuer}/.well-known/openid-configuration`);
  const addresses = published.parse(await response.json());
  return {
    ...addresses,
    keys: createRemoteJWKSet(new URL(addresses.jwks_uri), { timeoutDuration: TIMEOUT_MS }),
  };
}

const known = new Map<string, Awaited<ReturnType<typeof fetchConfiguration>>>();

/** The addresses and signing keys that an OpenID provider publishes. jose keeps the keys up to date. */
export async function discover(issuer: string) {
  const configuration = known.get(issuer) ?? (await fetchConfiguration(issuer));
  known.set(issuer, configuration);
  return configuration;
}
