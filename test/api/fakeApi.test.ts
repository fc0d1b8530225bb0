import { randomUUID } from 'node:crypto';
import { usersApi } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { coursesApi } from '@pathlamp/domain/courses';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { homeApi } from '@pathlamp/domain/home';
import { lessonsApi } from '@pathlamp/domain/lessons';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { progressApi } from '@pathlamp/domain/progress';
import { questionsApi } from '@pathlamp/domain/questions';
import { describe, expect, test } from 'vitest';
import { createHttpApi } from '@/services/api/httpApi';
import { createFakeApi } from '../fakes/api';
import { aMembership } from '../fakes/records';
import { startWorld } from '../support/server';

const world = await startWorld();

async function onServer() {
  const church = await world.church();
  const [course, { token }] = [await church.course(), await church.member()];
  await church.course({ title: 'For anyone', visibility: 'public' });
  const api = createHttpApi(world.origin);
  return { course, call: (endpoint, input = {}) => api.call(endpoint, input, { token }) };
}

function onFake() {
  const api = createFakeApi();
  const membership = aMembership();
  api.state.memberships.push(membership);
  const ofChurch = { churchId: membership.churchId, churchName: membership.churchName };
  const course = api.addCourse({ ...ofChurch, visibility: 'church' });
  api.addCourse({ ...ofChurch, title: 'For anyone', visibility: 'public' });
  return { course, call: (endpoint, input = {}) => api.call(endpoint, input) };
}

/** Calls every route that the fake has, and gives each reply or refusal under the name of its step. */
async function takeCourse({ call, course: { id: courseId, lessons } }) {
  const completedAt = new Date().toISOString();
  const save = (index, write) => [
    progressApi.save,
    { lessonId: lessons[index].id, positionSec: 0, completed: true, completedAt, ...write },
  ];
  const steps = {
    'Home at first': [homeApi.get],
    'the marketplace': [marketplaceApi.search],
    'a course not yet started': [coursesApi.get, { courseId }],
    'an unknown course': [coursesApi.get, { courseId: randomUUID() }],
    'an unknown lesson': [lessonsApi.get, { lessonId: randomUUID() }],
    'a lesson before enrolling': [lessonsApi.get, { lessonId: lessons[0].id }],
    'progress before enrolling': save(0),
    enrolling: [enrollmentsApi.enroll, { courseId }],
    'enrolling again': [enrollmentsApi.enroll, { courseId }],
    'a lesson': [lessonsApi.get, { lessonId: lessons[0].id }],
    'the work in a lesson': [questionsApi.work, { lessonId: lessons[0].id }],
    'a place': save(1, { completed: false, positionSec: 9, played: [[0, 9]] }),
    'a completion': save(0),
    'the same again': save(0),
    'Home half-way': [homeApi.get],
    'the course half-way': [coursesApi.get, { courseId }],
    'a blank name': [usersApi.update, { displayName: ' ' }],
    'a new name': [usersApi.update, { displayName: 'Ruth Cole', showsNameGlobally: true }],
    finishing: save(1),
    'the certificates': [certificatesApi.list],
    'Home at last': [homeApi.get],
    'the account': [usersApi.me],
  };
  const replies = {};
  for (const [name, request] of Object.entries(steps))
    replies[name] = await call(...request).catch(({ status, code, message }) => ({ status, code, message }));
  return replies;
}

/** Blanks the values that each side makes up for itself. Every field must still be there. */
const comparable = (reply) =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    value !== null &&
    /^(id|email|emailVerified|serial|version|description|bodyHtml|textLength|lengthSec)$|(Id|At)$/.test(key)
      ? typeof value
      : value,
  );

describe('the fake API answers as the server does', async () => {
  const [real, fake] = [await takeCourse(await onServer()), await takeCourse(onFake())];
  test.each(Object.keys(real))('%s', (step) =>
    expect(comparable(fake[step])).toEqual(comparable(real[step])),
  );
});
