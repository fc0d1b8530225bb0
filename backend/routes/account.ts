import { accountApi } from '@pathlamp/domain/account';
import {
  confirmEmail,
  getAccountDetails,
  getPersonalData,
  sendEmailCode,
  setPassword,
  unlinkProvider,
} from '../services/account';
import { deleteAccount } from '../services/accountDeletion';
import { prove, sendProofCode } from '../services/proof';
import { endOtherSessions } from '../services/sessions';
import { route } from './route';

export const accountRoutes = [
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
