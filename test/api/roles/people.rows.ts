import { addPerson, mergePath } from '../../support/people';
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
  'POST /churches/:churchId/members/:userId/merge': [
    LEADERS,
    onPerson(({ id }, { church, member }) => [mergePath(church, member), { fromId: id }]),
  ],
};
