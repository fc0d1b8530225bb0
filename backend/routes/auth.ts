import { promisify } from 'node:util';
import { authApi } from '@pathlamp/domain/auth';
import express from 'express';
import { getAbout, logIn, register } from '../services/auth/emailSignIn';
import { addressOfApp, addressOfProvider } from '../services/auth/providers';
import { recover, sendRecoveryCode } from '../services/auth/recovery';
import { endSession, revokeSession } from '../services/auth/sessions';
import { sendLinkingCode, signInWithProvider } from '../services/auth/socialSignIn';
import { rawRoute, route } from './route';

const parseForm = promisify(express.urlencoded());

export const authRoutes = [
  route(authApi.about, getAbout),
  route(authApi.register, register),
  route(authApi.logIn, logIn),
  route(authApi.logOut, endSession),
  route(authApi.revoke, revokeSession),
  route(authApi.sendRecoveryCode, sendRecoveryCode),
  route(authApi.recover, recover),
  rawRoute(authApi.goToProvider, async (call, input, _grant, { response }) =>
    response.redirect(303, await addressOfProvider(call, input)),
  ),
  rawRoute(authApi.returnFromProvider, async (call, _input, _grant, { request, response }) => {
    await parseForm(request, response);
    response.redirect(303, addressOfApp(call, request.body));
  }),
  route(authApi.social, signInWithProvider),
  route(authApi.sendLinkingCode, sendLinkingCode),
];
