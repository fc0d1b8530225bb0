import { insertImport } from '../../../backend/queries/roster/imports';
import { addGuest } from '../../support/meetings';
import { addPerson, mergePath } from '../../support/people';
import { rosterForm } from '../../support/roster';
import { LEADERS, OVERSEERS } from './stage';

/** A request about a new person with no account, in the stage's group. */
const onPerson = (request) => async (stage) =>
  request(await addPerson(stage.church, 'Edna Pruitt', { groupIds: [stage.group.id] }), stage);

export default {
  'POST /churches/:churchId/people': [
    OVERSEERS,
    ({ church, group }) => [`/churches/${church.id}/people`, { displayName: 'Edna', groupIds: [group.id] }],
  ],
  'PATCH /churches/:churchId/people/:userId': [
    LEADERS,
    onPerson(({ path }) => [path, { displayName: 'Edna', email: 'edna@example.org', phone: '202 555 0103' }]),
  ],
  'DELETE /churches/:churchId/people/:userId': [LEADERS, onPerson(({ path }) => [path])],
  'GET /churches/:churchId/guests': [OVERSEERS, ({ church }) => [`/churches/${church.id}/guests`]],
  'DELETE /churches/:churchId/guests/:userId': [
    OVERSEERS,
    async ({ church, group }) => [(await addGuest(church.admin, group, '2025-03-04')).path],
  ],
  'POST /churches/:churchId/members/:userId/merge': [
    LEADERS,
    onPerson(({ id }, { church, member }) => [mergePath(church, member), { fromId: id }]),
  ],

  'POST /groups/:groupId/members': [
    LEADERS,
    ({ group, member }) => [`/groups/${group.id}/members`, { userIds: [member.id] }],
  ],
  'GET /reports/records.csv': [OVERSEERS, ({ church }) => [`/reports/records.csv?churchId=${church.id}`]],

  'POST /churches/:churchId/roster': [
    LEADERS,
    ({ church }) => [`/churches/${church.id}/roster?dryRun=true`, rosterForm('Name\nEdna Pruitt')],
  ],
  'GET /churches/:churchId/imports': [LEADERS, ({ church }) => [`/churches/${church.id}/imports`]],
  'POST /churches/:churchId/imports/:importId/undo': [
    LEADERS,
    async ({ world, church }) => {
      // A real import has connections of its own, outside the transaction that takes a row's changes back.
      const record = { churchId: church.id, digest: '', added: 0, updated: 0, newGroupIds: [] };
      const { id } = await insertImport(world.services.db, record, new Date());
      return [`/churches/${church.id}/imports/${id}/undo`];
    },
  ],
};
