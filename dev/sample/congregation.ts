import { attendanceApi } from '@pathlamp/domain/attendance';
import { followUpsApi } from '@pathlamp/domain/followUps';
import { invitationsApi } from '@pathlamp/domain/invitations';
import type { Lesson } from '@pathlamp/domain/lessons';
import { rosterApi } from '@pathlamp/domain/roster';
import { trackingApi } from '@pathlamp/domain/tracking';
import type { Person } from './actions';
import { GROUPS } from './people';
import type { Timeline } from './timeline';

const [FIRST, SECOND] = Object.keys(GROUPS);

// Dave is David Thornton, who has joined since, so there is someone to merge.
const OFFICE_LIST = `First name,Last name,Email,Mobile,Group
Edna,Pruitt,,07700 900301,"${SECOND}"
Thomas,Ashby,ashbys@example.org,07700 900302,"${FIRST}"
Susan,Ashby,ashbys@example.org,,"${FIRST}"
Inés,Ibáñez,ines@example.org,,"${SECOND}"
Harold,Finch,,,
Dave,Thornton,,07700 900303,`;

/** The church office's list, and Edna, who has no smartphone and takes a whole course in person. */
export function listCongregation(timeline: Timeline, grace: Person, churchId: string, lessons: Lesson[]) {
  timeline.at(45, async () => {
    await grace.sendFile(rosterApi.import, { churchId }, new Blob([OFFICE_LIST]));
    const idOf = async (query: string) =>
      (await grace.call(trackingApi.members, { churchId, joined: 'false', query })).items[0]?.userId ?? '';
    const [edna, thomas] = [await idOf('Edna'), await idOf('Thomas')];

    for (const [index, { id: lessonId }] of lessons.entries())
      timeline.at(42 - 5 * index, () => grace.call(attendanceApi.mark, { lessonId, memberIds: [edna] }));
    const note = 'Would like her certificate on paper, and a lift to the baptism class.';
    timeline.at(12, () => grace.call(followUpsApi.create, { churchId, memberId: edna, note }));
    timeline.at(4, () => grace.call(invitationsApi.open, { churchId, userId: thomas }));
  });
}
