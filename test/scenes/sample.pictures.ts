import { fork } from 'node:child_process';
import { once } from 'node:events';
import { PASSWORD } from '../../dev/sample/people';
import { expect, openAs } from '../support/browser';
import { scene } from '../support/scenes';

const inSampleChurch = scene.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, use) => {
    const server = fork('test/support/sampleServer.ts', ['--web'], { execArgv: ['--import', 'tsx'] });
    const [origin] = await once(server, 'message');
    await use(origin);
    server.disconnect();
    await once(server, 'exit');
  },
});

/** For each person, the screens to see, given a way to read the API as them and their church's address there. */
const VISITS = {
  async ruth(get) {
    const { courseId } = (await get('/certificates')).items.at(-1);
    const { lessons } = await get(`/courses/${courseId}`);
    return {
      home: '/',
      marketplace: '/marketplace',
      leaderboard: '/leaderboard',
      profile: '/profile',
      notes: '/notes',
      course: `/course/${courseId}`,
      lesson: `/course/${courseId}/lesson/${lessons[0].id}`,
    };
  },
  samuel: () => ({ lead: '/lead' }),
  async grace(get, church) {
    const first = async (list) => (await get(`${church}/${list}`)).items[0];
    const { courseId } = (await get('/certificates')).items.at(-1);
    const { lessons } = await get(`/courses/${courseId}`);
    const [member, group, pathway] = await Promise.all(['members', 'groups', 'pathways'].map(first));
    return {
      lead: '/lead',
      members: '/lead/members',
      member: `/lead/members/${member.userId}`,
      insight: `/lead/courses/${courseId}`,
      settings: '/lead/settings',
      groups: '/groups',
      group: `/groups/${group.id}`,
      week: `/groups/${group.id}/week`,
      pathway: `/pathways/${pathway.id}`,
      course: `/editor/${courseId}`,
      lesson: `/editor/${courseId}/lesson/${lessons[0].id}`,
    };
  },
};

inSampleChurch('the sample church', async ({ page, request, capture }) => {
  for (const [name, screensOf] of Object.entries(VISITS)) {
    const data = { email: `${name}@example.org`, password: PASSWORD };
    const session = await (await request.post('/api/auth/login', { data })).json();
    const headers = { Authorization: `Bearer ${session.token}` };
    const get = async (path) => (await request.get(`/api${path}`, { headers })).json();
    const [{ churchId }] = (await get('/me')).memberships;
    await openAs(page, session, '/api/health');
    for (const [screen, address] of Object.entries(await screensOf(get, `/churches/${churchId}`))) {
      await page.goto(address);
      await expect(page.getByRole('button').first()).toBeVisible();
      await page.waitForLoadState('networkidle');
      await capture(`sample-${name}-${screen}`);
    }
  }
});
