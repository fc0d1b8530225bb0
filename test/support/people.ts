/** Adds a person with no account, as the church's admin. */
export async function addPerson(church, displayName = 'Edna Pruitt', fields = {}) {
  const { userId } = await church.admin.post(`/churches/${church.id}/people`, { displayName, ...fields });
  return { id: userId, path: `/churches/${church.id}/people/${userId}` };
}

export const mergePath = (church, member) => `/churches/${church.id}/members/${member.id}/merge`;

export async function inviteByLink(church, person) {
  const { url } = await church.admin.put(`${person.path}/invitation`);
  const code = url.split('/').at(-1);
  return { url, code, path: `/invitations/${code}` };
}
