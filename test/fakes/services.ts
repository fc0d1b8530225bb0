import { createFakeApi } from './api';
import { createFakeMedia } from './media';
import { createFakeShareFile } from './shareFile';
import { createFakeSignIn } from './signIn';

export function createFakeServices() {
  const origin = 'https://pathlamp.test';
  const api = createFakeApi();
  return {
    origin,
    api,
    signIn: createFakeSignIn(api),
    media: createFakeMedia(origin),
    shareFile: createFakeShareFile(),
  };
}
