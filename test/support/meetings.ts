/** One group's meetings, as one of its leaders records and reads them. */
export function meetingsAs(leader, { id: groupId, churchId }) {
  const path = `/churches/${churchId}/attendance`;
  return {
    mark: (heldOn, lesson, ...people) =>
      leader.post('/attendance', {
        groupId,
        heldOn,
        lessonId: lesson?.id,
        memberIds: people.map(({ id }) => id),
      }),
    untick: (meeting, person) => leader.delete(`/attendance/${meeting.id}/members/${person.id}`),
    remove: (meeting) => leader.delete(`/attendance/${meeting.id}`),
    change: (heldOn, lesson, fields, headers = {}) =>
      leader.patch(path, { groupId, heldOn, lessonId: lesson?.id ?? null, ...fields }, headers),
    sheet: (heldOn) => leader.get(`${path}/${heldOn}?groupId=${groupId}`),
    week: () => leader.get(`/groups/${groupId}/week`),
  };
}

export async function addGuest(leader, group, heldOn, lesson = null) {
  const { guests } = await meetingsAs(leader, group).change(heldOn, lesson, { guestNames: ['Carmne Ortiz'] });
  const [{ userId }] = guests;
  return { id: userId, path: `/churches/${group.churchId}/guests/${userId}` };
}
