import { button, expect, openAs, tab, test, text } from '../support/browser';
import { listCourses } from '../support/catalogue';
import { startGroups } from '../support/groups';
import { expectFilesOnDevice, signIn, signOut } from '../support/player';

test('a link to a member or the dashboard opens while another church is selected', async ({
  page,
  world,
}) => {
  const [riverside, hillside] = [await world.church(), await world.church('Hillside Fellowship')];
  await riverside.member();
  await riverside.admin.post('/churches/join', { code: hillside.inviteCode });
  await openAs(page, riverside.admin, '/lead');
  await button(page, /Ruth Adeyemi/).click();
  await expect(page).toHaveURL(/members/);
  const link = page.url();

  await page.goto('/profile');
  await page.getByRole('radio', { name: /Hillside/ }).click();
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Ruth Adeyemi' })).toBeVisible();
  await page.goto(`/lead?churchId=${riverside.id}&status=idle`);
  await expect(text(page, 'Nobody is idle')).toBeVisible();
});

test('the dashboard’s filter and the marketplace’s search outlast another tab and a reload', async ({
  page,
  world,
}) => {
  const { admin } = await startGroups(world);
  await world.course(admin, { title: 'Shepherds and Sheep', topic: 'leadership' });
  await openAs(page, admin, '/lead');
  await button(page, 'Showing Whole church').click();
  await page.getByRole('radio', { name: /Friday youth/ }).click();
  await tab(page, 'Marketplace').click();
  await page.getByRole('searchbox').fill('Shepherds & sheep?');
  await expect(page).toHaveURL(/Shepherds/);
  await tab(page, 'Lead').click();
  await expect(page).toHaveURL(/groupId/);
  await page.reload();
  await expect(button(page, 'Showing Friday youth')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page).toHaveURL(/Shepherds/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('Shepherds & sheep?');
  await page.getByRole('searchbox').fill('leadership');
  await expect(page).toHaveURL(/query=leadership/);
  await expect(button(page, /Shepherds and Sheep/)).toBeVisible();
});

test('a long list keeps its place through a visit to another screen or tab', async ({ page, world }) => {
  await listCourses(
    world,
    Array.from({ length: 60 }, (_, index) => ({ title: `Proverb ${index + 1}`, learners: 60 - index })),
  );
  await openAs(page, await world.person(), '/marketplace?query=proverb');
  await text(page, 'Proverb 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(text(page, 'Proverb 12')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await text(page, 'Proverb 12').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await tab(page, 'Marketplace').click();
  await expect(text(page, 'Proverb 12')).toBeInViewport();
});

test('a link outlasts a reload while the account is still opening', async ({ page, world }) => {
  for (const [path, name] of Object.entries({ '/downloads': 'Downloads', '/profile': 'Profile' })) {
    await page.route('**/api/me', (route) => route.abort());
    await openAs(page, await world.person(), path);
    await expect(button(page, 'Retry')).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page).toHaveURL(path);
  }
});

test('Back from Sign-in, after signing out, still lets someone sign in', async ({ page, world }) => {
  const ruth = await world.person();
  await openAs(page, ruth);
  await signOut(page);
  await expect(page).toHaveURL('/sign-in');
  await page.goBack();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, ruth);
  await expect(text(page, 'Browse the marketplace')).toBeVisible();
});

test('a sheet closes when Back leaves its screen', async ({ page, world }) => {
  await openAs(page, await (await world.church()).member());
  await tab(page, 'Profile').click();
  await button(page, 'Leave Riverside Chapel').click();
  await page.goBack();
  await tab(page, 'Profile').click();
  await expect(button(page, 'Leave Riverside Chapel')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an invitation opened before Onboarding is finished follows it', async ({ page, world }) => {
  const church = await world.church();
  await openAs(page, await world.person(null), `/join/${church.inviteCode}`);
  await page.getByLabel('Your name').fill('Mei Lin');
  await button(page, 'Continue').click();
  await expect(button(page, 'Join Riverside Chapel')).toBeVisible();
});

test('someone who enrolls from a link has Resume on Home offline', async ({ page, world }) => {
  const ruth = await world.person();
  await openAs(page, ruth, `/course/${(await world.course(await world.person())).id}`);
  await button(page, 'Enroll').click();
  await expectFilesOnDevice(page, ruth, 2);
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(button(page, 'Resume')).toBeVisible();
});

test('at a desk, the open member outlasts a reload, and not a change of church', async ({ page, world }) => {
  const { admin } = await startGroups(world);
  await admin.post('/churches', { name: 'Hillside Fellowship' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, admin, '/lead');
  await button(page, /^All \d/).click();
  for (const name of ['Mei Lin', 'Joel Haddad']) {
    await button(page, new RegExp(name)).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await tab(page, 'Lead').click();
  await button(page, /Switch church/).click();
  await page.getByRole('radio', { name: /Hillside/ }).click();
  await expect(text(page, 'Nobody else has started yet')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Hillside Fellowship. Switch church')).toBeVisible();
});

test('a refused link offers a way on', async ({ page, world }) => {
  const { joel, tuesday, foundations } = await startGroups(world);
  await openAs(page, joel, `/groups/${tuesday.id}`);
  await button(page, 'Go to Lead').click();
  await expect(button(page, /Ruth Adeyemi/)).toBeVisible();

  await openAs(page, await world.person(), `/course/${foundations.id}`);
  await button(page, 'Go to Home').click();
  await expect(text(page, 'No courses yet – browse the marketplace')).toBeVisible();
});

test('someone signed out from elsewhere is told so', async ({ page, world }) => {
  const ruth = await world.person();
  await ruth.post('/auth/logout');
  await openAs(page, ruth);
  await expect(text(page, /^You were signed out on this device/)).toBeVisible();
  await signIn(page, ruth);
  await expect(tab(page, 'Home')).toBeVisible();
});
