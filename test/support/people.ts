/** Adds a person with no account, as the church's admin. */
export async function addPerson(church, displayName = 'Edna Pruitt', fields = {}) {
  const { userId } = await church.admin.post(`/churches/${church.id}/people`, { displayName, ...fields });
  return { id: userId, path: `/churches/${church.id}/people/${userId}` };
}

export const mergePath = (church, member) => `/churches/${church.id}/members/${member.id}/merge`;
