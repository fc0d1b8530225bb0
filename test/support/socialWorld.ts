import { afterAll } from 'vitest';
import { startSignInProvider } from '../../dev/signInProvider';
import { answerFrom } from './accounts';
import { startWorld } from './server';

/** A server that is set up for Google and Apple, both played by the local provider. */
export async function startSocialWorld(settings = {}, prepare = undefined) {
  const providers = await startSignInProvider();
  afterAll(providers.stop);
  const world = await startWorld({ ...providers.environment, ...settings }, prepare);
  const answer = (claims = {}) => answerFrom(providers, claims);
  const signInWith = async (claims = {}) => world.visitor.post('/auth/social', await answer(claims));
  return { ...world, providers, answer, signInWith };
}
