import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { timeoutManager } from '@tanstack/react-query';
import axios from 'axios';
import { screen } from 'expo-router/testing-library';
// The waits here are on the real clock. Loaded on demand, these would have Babel read them during one.
import '@/components/shell/leaderScreens';
import '@/components/shell/learnerScreens';
import { createHttpApi } from '@/services/api/httpApi';
import { createSignIn } from '@/services/auth/signIn';
import { INVITE_CODE, PASSWORD } from '../../dev/sample/people';
import { createFakeServices } from '../fakes/services';
import { launch, strayText } from './launch';

/** Each route, with words that it shows only once its data has come. */
const ROUTES = {
  '/sign-in': 'Forgot password?',
  '/reset-password': 'Send code',
  '/signing-in': 'Continue learning',
  '/terms': /hello@pathlamp.example/,
  '/privacy': /hello@pathlamp.example/,
  '/certificate/[serial]': 'Grace Mensah',
  '/+not-found': 'Go to Home',
  '/onboarding': 'Create a church',
  '/join/[code]': 'Leeds',
  '/': 'Continue learning',
  '/marketplace': 'Hillside Fellowship',
  '/leaderboard': 'David Thornton',
  '/profile': 'Foundations of Faith',
  '/account': 'Change password',
  '/account/email': /grace@example.org/,
  '/account/password': /other devices/,
  '/account/privacy': /hello@pathlamp.example/,
  '/account/terms': /hello@pathlamp.example/,
  '/account/delete': /Riverside Chapel/,
  '/blocked': /blocked an|No.*blocked/i,
  '/notes': 'Nothing written yet',
  '/downloads': /Wi-Fi/,
  '/reminders': 'Monday’s summary',
  '/course/[courseId]': 'Review',
  '/course/[courseId]/lesson/[lessonId]': 'Next lesson',
  '/course/[courseId]/finished': 'Foundations of Faith',
  '/editor': 'Riverside Chapel',
  '/editor/drafts': 'Nothing is waiting to be saved',
  '/editor/import': 'Choose a document',
  '/editor/new': 'Baptism',
  '/editor/plan': 'Matthew',
  '/editor/[courseId]': 'Add lesson',
  '/editor/[courseId]/lesson/[lessonId]': 'Save',
  '/lead': /\d+ enrolled/,
  '/lead/members': 'Time to check again',
  '/lead/members/[userId]': 'Mark followed up',
  '/lead/courses/[courseId]': /\d+ enrolled/,
  '/lead/settings': 'PRAY 7777',
  '/lead/removed': /removed/,
  '/lead/people': /\d+ added/,
  '/lead/merge/[recordId]': /^Who is/,
  '/groups': /led by/i,
  '/groups/[groupId]': 'Group leader',
  '/groups/[groupId]/add': 'David Thornton',
  '/groups/[groupId]/invite': 'Share link',
  '/groups/[groupId]/week': 'Last meetings',
  '/pathways/new': 'Add a real-life step',
  '/pathways/[pathwayId]': 'Baptised',
  '/pathways/[pathwayId]/edit': 'Baptised',
  '/pathways/[pathwayId]/people': 'David Thornton',
  '/attendance': /^Lesson \d of/,
  '/notice': /Remove/,
};
const SIGNED_OUT = ['/sign-in', '/reset-password'];

/** Jest gives a phone no network, so axios goes through Node's. */
async function overNode(config) {
  const outgoing = request(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(),
    agent: false,
  });
  const [reply] = await once(outgoing.end(config.data), 'response');
  return { config, status: reply.statusCode, headers: { ...reply.headers }, data: await text(reply) };
}

let server, services, ids;

beforeAll(async () => {
  server = fork('test/support/sampleServer.ts', { execArgv: ['--import', 'tsx'] });
  const [origin] = await once(server, 'message');
  axios.defaults.adapter = overNode;
  const api = createHttpApi(origin);
  const signIn = createSignIn(api, origin);
  const session = await signIn.logIn({ email: 'grace@example.org', password: PASSWORD });
  services = { ...createFakeServices(), api, signIn: { ...signIn, logIn: () => session } };

  const headers = { Authorization: `Bearer ${session.token}` };
  const get = async (path) => (await axios.get(`${origin}/api${path}`, { headers })).data;
  const { churchId } = (await get('/me')).memberships[0];
  const first = async (list) => (await get(`/churches/${churchId}/${list}`)).items[0];
  const { courseId, serial } = (await get('/certificates')).items.at(-1);
  ids = {
    courseId,
    serial,
    code: INVITE_CODE,
    lessonId: (await get(`/courses/${courseId}`)).lessons[0].id,
    userId: (await first('members')).userId,
    recordId: (await first('members?joined=false')).userId,
    groupId: (await first('groups')).id,
    pathwayId: (await first('pathways')).id,
  };
});

// On the real clock, the cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval,
  clearInterval,
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

test('every route is listed here', () => {
  const routes = readdirSync('mobile/app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
  expect(routes.sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))('%s opens from a link, on the real server', async (route, words) => {
  const at = route.replace(/\[(\w+)\]/g, (_match, name) => ids[name]);
  await launch(services, { at, signedIn: !SIGNED_OUT.includes(route) });
  jest.useRealTimers();
  expect(await screen.findAllByText(words, {}, { timeout: 30_000 })).not.toHaveLength(0);
  expect(strayText()).toEqual([]);
});
