import { accountApi } from '@pathlamp/domain/accounts';
import { usersApi } from '@pathlamp/domain/accounts/user';
import { deleteAccount } from '../services/accounts/deletion';
import { getMe, updateMe } from '../services/accounts/profile';
import { prove, sendProofCode } from '../services/accounts/proof';
import {
  confirmEmail,
  getAccountDetails,
  getPersonalData,
  sendEmailCode,
  setPassword,
  unlinkProvider,
} from '../services/accounts/settings';
import { endOtherSessions } from '../services/auth/sessions';
import { route } from './route';

export const accountRoutes = [
  route(usersApi.me, getMe),
  route(usersApi.update, updateMe),
  route(accountApi.details, getAccountDetails),
  route(accountApi.data, getPersonalData),
  route(accountApi.sendProofCode, sendProofCode),
  route(accountApi.prove, prove),
  route(accountApi.sendEmailCode, sendEmailCode),
  route(accountApi.confirmEmail, confirmEmail),
  route(accountApi.setPassword, setPassword),
  route(accountApi.unlinkProvider, unlinkProvider),
  route(accountApi.signOutOthers, endOtherSessions),
  route(accountApi.remove, deleteAccount),
];
