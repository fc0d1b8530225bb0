import { usersApi } from '@pathlamp/domain/accounts/user';
import { assignmentsApi } from '@pathlamp/domain/assignments';
import { attendanceApi } from '@pathlamp/domain/attendance';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { churchesApi } from '@pathlamp/domain/churches';
import { coursesApi } from '@pathlamp/domain/courses';
import { editorApi } from '@pathlamp/domain/editor';
import type { Endpoint } from '@pathlamp/domain/endpoint';
import { groupsApi } from '@pathlamp/domain/groups';
import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import { homeApi } from '@pathlamp/domain/home';
import { leaderboardApi } from '@pathlamp/domain/leaderboard';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { mediaApi } from '@pathlamp/domain/media';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { peopleApi } from '@pathlamp/domain/people';
import { storyApi } from '@pathlamp/domain/story';
import { trackingApi } from '@pathlamp/domain/tracking';
import type { Reads } from './queries';

const within = (input: object, ...endpoints: Endpoint[]) =>
  endpoints.map((endpoint): Reads => [endpoint, input]);

const statuses: Reads[] = [
  ...Object.values(trackingApi).filter((read) => read !== trackingApi.activity),
  pathwaysApi.get,
  pathwaysApi.people,
  storyApi.timeline,
  storyApi.places,
  groupWeekApi.get,
  groupWeekApi.lesson,
  groupWeekApi.health,
  groupWeekApi.mine,
  attendanceApi.sheet,
  peopleApi.newGuests,
];

/** The reads that show each kind of thing. A write names those that it changed. */
export const readsShowing = {
  /** How members stand, as their leaders see it. */
  statuses,
  followUps: [
    trackingApi.dashboard,
    trackingApi.members,
    trackingApi.memberCounts,
    trackingApi.memberTotal,
    trackingApi.member,
    storyApi.timeline,
    peopleApi.newGuests,
  ],
  // The leader is often among those present.
  attendance: [
    ...statuses,
    attendanceApi.recent,
    trackingApi.activity,
    homeApi.get,
    coursesApi.get,
    certificatesApi.list,
    usersApi.me,
  ],
  assignments: [...statuses, assignmentsApi.get, homeApi.get],
  churchName: [
    churchesApi.get,
    usersApi.me,
    coursesApi.get,
    editorApi.courses,
    marketplaceApi.search,
    homeApi.get,
  ],
  ownName: [
    usersApi.me,
    leaderboardApi.get,
    trackingApi.members,
    trackingApi.member,
    groupsApi.list,
    groupsApi.get,
    groupsApi.candidates,
    pathwaysApi.people,
    attendanceApi.recent,
  ],
  groupNames: [groupsApi.list, groupsApi.get, groupWeekApi.get, groupWeekApi.mine, storyApi.places],
  groupMembers: [
    attendanceApi.roll,
    ...statuses,
    trackingApi.activity,
    groupsApi.list,
    groupsApi.get,
    groupsApi.candidates,
    pathwaysApi.list,
    attendanceApi.recent,
    homeApi.get,
    usersApi.me,
  ],
  inviteCodes: [churchesApi.get, groupsApi.get],
  pathways: [...statuses, pathwaysApi.list, assignmentsApi.get, homeApi.get],
  courseLists: [editorApi.courses, mediaApi.storage],
  lessons: (courseId: string) => [
    ...within({ courseId }, coursesApi.get),
    ...statuses,
    editorApi.courses,
    editorApi.lessonImpact,
    marketplaceApi.search,
    pathwaysApi.list,
    attendanceApi.recent,
    mediaApi.storage,
    homeApi.get,
    // Deleting a lesson may finish the course for its editor too.
    certificatesApi.list,
    usersApi.me,
  ],
  course: (courseId: string) => [
    ...within({ courseId }, coursesApi.get),
    ...statuses,
    editorApi.courses,
    marketplaceApi.search,
    pathwaysApi.list,
    attendanceApi.recent,
    mediaApi.storage,
    homeApi.get,
  ],
  ownMembership: (churchId: string) => [
    ...within(
      { churchId },
      churchesApi.contactSharing,
      groupsApi.list,
      pathwaysApi.list,
      ...Object.values(trackingApi),
    ),
    churchesApi.previewInvite,
    coursesApi.get,
    leaderboardApi.get,
    homeApi.get,
  ],
};
