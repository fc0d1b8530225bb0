import { addPerson, inviteByLink } from '../../support/people';
import { EVERYONE, LEADERS, MEMBERS, SIGNED_IN } from './stage';

const TOKEN = 'ab'.repeat(32);

const onInvitation = async ({ church }) => [`${(await addPerson(church)).path}/invitation`];

const verify = ({ services }, { id }) =>
  services.db.run('UPDATE users SET email_verified_at = now() WHERE id = $1', [id]);

async function onRefusal({ world }) {
  await world.sql(`INSERT INTO invited_addresses VALUES (decode($1, 'hex'), 1) ON CONFLICT DO NOTHING`, [
    TOKEN,
  ]);
  return [`/invitation-refusals/${TOKEN}`];
}

export default {
  'GET /churches/:churchId/people/:userId/invitation': [LEADERS, onInvitation],
  'PUT /churches/:churchId/people/:userId/invitation': [LEADERS, onInvitation],
  'DELETE /churches/:churchId/people/:userId/invitation': [LEADERS, onInvitation],
  'POST /churches/:churchId/invitation-mails': [
    LEADERS,
    async ({ world, church, group }, caller) => {
      await verify(world, caller);
      const { id } = await addPerson(church, 'Edna', { email: 'edna@example.org', groupIds: [group.id] });
      return [`/churches/${church.id}/invitation-mails`, { userIds: [id] }];
    },
  ],
  'GET /invitations/:code/church': [EVERYONE, ({ church }) => [`/invitations/${church.inviteCode}/church`]],
  'GET /invitations/:code': [
    SIGNED_IN,
    async ({ church }) => [(await inviteByLink(church, await addPerson(church))).path],
  ],
  'POST /invitations/:code/accept': [
    SIGNED_IN.filter((role) => role !== 'removedLeader'),
    async ({ church }) => [`${(await inviteByLink(church, await addPerson(church))).path}/accept`, {}],
  ],
  'GET /churches/:churchId/my-record': [MEMBERS, ({ church }) => [`/churches/${church.id}/my-record`]],
  'POST /churches/:churchId/my-record': [
    MEMBERS,
    async ({ world, church }, caller) => {
      await verify(world, caller);
      const { id } = await addPerson(church, 'Edna', { email: caller.email });
      return [`/churches/${church.id}/my-record`, { userId: id, isMe: true }];
    },
  ],
  'GET /invitation-refusals/:token': [EVERYONE, onRefusal],
  'POST /invitation-refusals/:token': [EVERYONE, onRefusal],
};
