import { invitationsApi } from '@pathlamp/domain/invitations';
import {
  acceptInvitation,
  answerOwnRecord,
  getOwnRecord,
  previewInvitation,
} from '../services/invitations/claiming';
import { askToRefuse, refuseInvitations } from '../services/invitations/invitationMail';
import {
  cancelInvitation,
  getInvitation,
  mailInvitations,
  openInvitation,
} from '../services/invitations/inviting';
import { getInvitingChurch } from '../services/invitations/invitingChurch';
import { letterRoute } from './letterRoute';
import { route } from './route';

export const invitationRoutes = [
  route(invitationsApi.state, getInvitation),
  route(invitationsApi.open, openInvitation),
  route(invitationsApi.cancel, cancelInvitation),
  route(invitationsApi.mail, mailInvitations),
  route(invitationsApi.church, getInvitingChurch),
  route(invitationsApi.preview, previewInvitation),
  route(invitationsApi.accept, acceptInvitation),
  route(invitationsApi.ownRecord, getOwnRecord),
  route(invitationsApi.answerOwnRecord, answerOwnRecord),
  letterRoute(invitationsApi.askToRefuse, askToRefuse),
  letterRoute(invitationsApi.refuse, refuseInvitations),
];
