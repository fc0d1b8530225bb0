import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { answerPage, chooserPage, type Person } from './signInPages';

type Question = Record<'client_id' | 'redirect_uri' | 'response_type' | 'scope' | 'state' | 'nonce', string>;
type Choice = { email: string; name?: string; verified?: string; cancel?: string };

/** oauth2-mock-server does all but the sign-in page, since it has none and can't answer by form_post. */
async function standIn(name: 'Google' | 'Apple', url: string, people: Person[]) {
  const issuer = new OAuth2Issuer();
  issuer.url = url;
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  const idToken = (claims: object) =>
    issuer.buildToken({ scopesOrTransform: (_header, payload) => Object.assign(payload, claims) });

  async function answer(question: Question, choice: Choice): Promise<Record<string, string>> {
    if (choice.cancel) return { error: name === 'Apple' ? 'user_cancelled_authorize' : 'access_denied' };
    const verified = Boolean(choice.verified);
    const [firstName, lastName] = choice.name?.split(/ (.*)/) ?? [];
    return {
      ...(firstName &&
        question.scope.includes('name') && { user: JSON.stringify({ name: { firstName, lastName } }) }),
      ...(question.response_type.includes('code') && { code: randomUUID() }),
      id_token: await idToken({
        aud: question.client_id,
        nonce: question.nonce,
        sub: hash('sha256', choice.email.toLowerCase()),
        email: choice.email,
        ...(name === 'Google' && verified && { hd: choice.email.split('@')[1] }),
        email_verified: name === 'Apple' ? String(verified) : verified,
      }),
    };
  }

  const router = express
    .Router()
    .get('/authorize', (_request, response) => response.send(chooserPage(name, people)))
    .post('/authorize', express.urlencoded(), async (request, response) => {
      const question = request.query as Question;
      const fields = await answer(question, request.body as Choice);
      response.send(answerPage(question.redirect_uri, { ...fields, state: question.state }));
    })
    .use(service.requestHandler);
  return { router, service, idToken };
}

/** A local OpenID provider in the place of Google and Apple. It signs in whoever is chosen on its page. */
export async function startSignInProvider({ people = [] as Person[], host = '127.0.0.1' } = {}) {
  const app = express();
  const http = app.listen(0, host);
  await once(http, 'listening');
  const origin = `http://${host}:${(http.address() as AddressInfo).port}`;
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const environment = {
    GOOGLE_CLIENT_ID: 'pathlamp.google.example',
    GOOGLE_ISSUER: `${origin}/google`,
    APPLE_CLIENT_ID: 'pathlamp.apple.example',
    APPLE_ISSUER: `${origin}/apple`,
    APPLE_TEAM_ID: 'LOCALTEAM',
    APPLE_KEY_ID: 'LOCALKEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const [google, apple] = await Promise.all([
    standIn('Google', environment.GOOGLE_ISSUER, people),
    standIn('Apple', environment.APPLE_ISSUER, people),
  ]);
  app.use('/google', google.router).use('/apple', apple.router);

  async function stop() {
    http.close().closeAllConnections();
    await once(http, 'close');
  }

  return { environment, google, apple, stop };
}
