import { type Api, createHttpApi } from './api/httpApi';
import { serverOrigin } from './api/origin';
import { createSignIn, type SignIn } from './auth/signIn';
import { shareFile } from './exports/shareFile';
import type { ShareFile } from './exports/types';
import { createMedia, type Media } from './media/media';

/** All that the app reaches outside the device. Its entry point hands these in. */
export interface Services {
  /** The server's public address, for links that leave the app. */
  origin: string;
  api: Api;
  signIn: SignIn;
  media: Media;
  shareFile: ShareFile;
}

export function createServices(): Services {
  const origin = serverOrigin();
  const api = createHttpApi(origin);
  return { origin, api, signIn: createSignIn(api, origin), media: createMedia(origin), shareFile };
}
