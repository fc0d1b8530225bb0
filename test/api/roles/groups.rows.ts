import { forGroups, makeGroup, makePathway, tickPath } from '../../support/groups';
import { LEADERS, OVERSEERS } from './stage';

/** A request about the stage's pathway, which is made when first needed. */
const onPathway = (request) => async (stage) =>
  request(await (stage.pathway ??= makePathway(stage.church, [stage.course, 'Baptised'])), stage);

export default {
  'GET /churches/:churchId/groups': [OVERSEERS, ({ church }) => [`/churches/${church.id}/groups`]],
  'POST /churches/:churchId/groups': [
    LEADERS,
    ({ church }, caller) => [`/churches/${church.id}/groups`, { name: `Friday ${caller.id}` }],
  ],
  'GET /groups/:groupId': [LEADERS, ({ group }) => [`/groups/${group.id}`]],
  'PATCH /groups/:groupId': [LEADERS, ({ group }) => [`/groups/${group.id}`, { name: 'Wednesday' }]],
  'DELETE /groups/:groupId': [
    LEADERS,
    async ({ church }, caller) => [`/groups/${(await makeGroup(church, `Spare ${caller.id}`)).id}`],
  ],
  'GET /groups/:groupId/candidates': [LEADERS, ({ group }) => [`/groups/${group.id}/candidates`]],
  'PUT /groups/:groupId/members/:userId': [
    LEADERS,
    ({ group, member }) => [`/groups/${group.id}/members/${member.id}`, { leads: true }],
  ],
  'DELETE /groups/:groupId/members/:userId': [
    LEADERS,
    ({ group, member }) => [`/groups/${group.id}/members/${member.id}`],
  ],

  'GET /churches/:churchId/assignments': [LEADERS, ({ church }) => [`/churches/${church.id}/assignments`]],
  'GET /courses/:courseId/assignment': [LEADERS, ({ course }) => [`/courses/${course.id}/assignment`]],
  'PUT /courses/:courseId/assignment': [
    LEADERS,
    ({ course, group }) => [`/courses/${course.id}/assignment`, { ...forGroups(group), dueOn: '2030-04-21' }],
  ],

  'GET /churches/:churchId/pathways': [OVERSEERS, ({ church }) => [`/churches/${church.id}/pathways`]],
  'POST /churches/:churchId/pathways': [
    LEADERS,
    ({ church, course }) => [
      `/churches/${church.id}/pathways`,
      { title: 'First steps', steps: [{ courseId: course.id }, { title: 'Baptised' }] },
    ],
  ],
  'GET /pathways/:pathwayId': [OVERSEERS, onPathway(({ id }) => [`/pathways/${id}`])],
  'PATCH /pathways/:pathwayId': [
    LEADERS,
    onPathway(({ id, steps }) => [`/pathways/${id}`, { title: 'Renamed', steps }]),
  ],
  'DELETE /pathways/:pathwayId': [
    LEADERS,
    async ({ church }) => [`/pathways/${(await makePathway(church, ['Baptised'])).id}`],
  ],
  'GET /pathways/:pathwayId/people': [
    OVERSEERS,
    onPathway(({ id, steps }) => [`/pathways/${id}/people?stepId=${steps[0].id}`]),
  ],
  'GET /pathways/:pathwayId/people.csv': [
    OVERSEERS,
    ({ exportedPathway: { id, steps } }) => [`/pathways/${id}/people.csv?stepId=${steps[0].id}`],
  ],
  'PUT /pathways/:pathwayId/steps/:stepId/members/:userId': [
    OVERSEERS,
    onPathway((pathway, { member }) => [tickPath(pathway, 'Baptised', member), { done: true }]),
  ],

  'POST /attendance': [
    OVERSEERS,
    ({ lesson, member }) => ['/attendance', { lessonId: lesson.id, memberIds: [member.id] }],
  ],
  'GET /churches/:churchId/attendance': [OVERSEERS, ({ church }) => [`/churches/${church.id}/attendance`]],

  'PUT /churches/:churchId/notice': [
    LEADERS,
    ({ church }) => [`/churches/${church.id}/notice`, { text: 'Baptisms are on Sunday.' }],
  ],
  'DELETE /churches/:churchId/notice': [LEADERS, ({ church }) => [`/churches/${church.id}/notice`]],
};
