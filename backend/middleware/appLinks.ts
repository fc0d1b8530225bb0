import express from 'express';
import type { Settings } from '../settings';

/** Vouches for the phone apps, so that links open in them and password managers share logins with them. */
export function appLinks({ APP_ID, IOS_TEAM_ID, ANDROID_CERT_SHA256 }: Settings) {
  const router = express.Router();
  if (IOS_TEAM_ID) {
    const apps = [`${IOS_TEAM_ID}.${APP_ID}`];
    const components = [
      { '/': '/join/*' },
      { '/': '/course/*' },
      { '/': '/lead*' },
      { '/': '/reset-password' },
    ];
    const claim = { applinks: { details: [{ appIDs: apps, components }] }, webcredentials: { apps } };
    router.get('/apple-app-site-association', (_request, response) => response.json(claim));
  }
  if (ANDROID_CERT_SHA256) {
    const claim = {
      relation: ['handle_all_urls', 'get_login_creds'].map((name) => `delegate_permission/common.${name}`),
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    };
    router.get('/assetlinks.json', (_request, response) => response.json([claim]));
  }
  return router;
}
