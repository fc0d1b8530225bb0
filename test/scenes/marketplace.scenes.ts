import { API_HEADER } from '@pathlamp/domain/endpoint';
import { button, expect, openAs, setTextSize, tab, text } from '../support/browser';
import { addRivals, emptyMarketplace, listCourses } from '../support/catalogue';
import { crowdBoards, stockMarketplace } from '../support/marketplace';
import { scene } from '../support/scenes';

scene('the marketplace', async ({ page, context, world, capture }) => {
  await emptyMarketplace(world);
  await openAs(page, await world.person(), '/marketplace');
  await expect(button(page, 'Write a course')).toBeVisible();
  await capture('marketplace-empty');

  const busy = { error: { code: 'unavailable', message: 'Pathlamp is busy. Please try again.' } };
  await page.route('**/api/courses?*', (request) =>
    request.fulfill({ status: 503, headers: { [API_HEADER]: '1' }, json: busy }),
  );
  await page.reload();
  await expect(text(page, busy.error.message)).toBeVisible();
  await capture('marketplace-error');

  await stockMarketplace(world);
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, /The Story of the Bible/)).toBeVisible();
  await capture('marketplace');
  await page.getByRole('radio', { name: 'Baptism' }).click();
  await page.getByRole('searchbox').fill('small group');
  await expect(button(page, 'Look in all topics')).toBeVisible();
  await capture('marketplace-nothing-found');

  await button(page, 'Look in all topics').click();
  await context.setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await capture('marketplace-offline');
});

scene('a public course', async ({ page, world, capture }) => {
  const { story } = await stockMarketplace(world);
  const { admin } = await world.church();
  await admin.post('/churches', { name: 'Tuesday House Church' });
  await openAs(page, admin, `/course/${story.id}`);
  await expect(button(page, 'Share')).toBeVisible();
  await capture('public-course');
  await button(page, 'Copy to my church').click();
  await capture('public-course-copy');
  await button(page, 'Close').click();

  await button(page, 'Report or block').click();
  await capture('public-course-flag');
  await button(page, /Report this course/).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose what is wrong.')).toBeVisible();
  await capture('public-course-report');

  await admin.post('/blocks', { courseId: story.id });
  await page.reload();
  await expect(button(page, /Unblock/)).toBeVisible();
  await capture('public-course-blocked');
  await page.goto('/blocked');
  await expect(button(page, /Unblock/)).toBeVisible();
  await capture('blocked');
  await button(page, /Unblock/).click();
  await expect(text(page, 'You haven’t blocked anyone')).toBeVisible();
  await capture('blocked-empty');
});

scene('the leaderboards', async ({ page, context, world, capture }) => {
  const { ruth } = await crowdBoards(world);
  const myPlace = page.getByRole('region', { name: 'Your place' });
  await openAs(page, ruth, '/leaderboard');
  await expect(myPlace).toBeVisible();
  await capture('leaderboard');
  await button(page, /^Rank 2,/).click();
  await capture('leaderboard-name');

  const independent = await world.person('Maryam Rostami');
  await independent.patch('/me', { showsNameGlobally: false });
  await world.sql('UPDATE users SET total_points = 2350 WHERE id = $1', [independent.id]);
  await openAs(page, independent, '/leaderboard');
  await expect(myPlace).toBeVisible();
  await context.setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await capture('leaderboard-global-offline');
  await tab(page, 'Church').click();
  await capture('leaderboard-no-church');
});

scene('the longest titles and names, in the largest text', async ({ page, world, capture }) => {
  await emptyMarketplace(world);
  const church = await world.church(
    'The Evangelical Congregation of Saint Bartholomew and All Angels, Wolverhampton',
  );
  const title =
    'Rechtfertigungslehre and sanctification: a patient introduction for households, elders and friends';
  await listCourses(world, [
    { title, description: title, churchId: church.id, learners: 123456, lessons: 120 },
  ]);
  await addRivals(world, church, [
    ['Maximiliana Wolfeschlegelsteinhausen-Ade', 128450],
    ...Array(1200).fill(['Jo Li', 10]),
  ]);
  await setTextSize(page, 200);
  await openAs(page, church.admin, '/marketplace');
  await expect(button(page, /Rechtfertigungslehre/)).toBeVisible();
  await capture('marketplace-large-text');
  await tab(page, 'Leaderboard').click();
  await expect(button(page, /^Rank 1,/)).toBeVisible();
  await capture('leaderboard-large-text');
});

scene('a course that was copied before', async ({ page, world, capture }) => {
  const { story } = await stockMarketplace(world);
  const { admin, id } = await world.church();
  await admin.post(`/churches/${id}/copies`, { courseId: story.id });
  await openAs(page, admin, `/course/${story.id}`);
  await button(page, 'Copy to my church').click();
  await expect(button(page, 'Open your copy')).toBeVisible();
  await capture('public-course-copied');
  await button(page, 'Open your copy').click();
  await button(page, 'Continue to publishing').click();
  await expect(text(page, /^To publish this draft/)).toBeVisible();
  await capture('editor-publishing');
});

scene('a church of the same name, and the question about one’s own', async ({ page, world, capture }) => {
  const [own, namesake] = [await world.church('Lakeside Chapel'), await world.church('LAKESIDE  Chapel.')];
  await own.course({ title: 'Serving at Lakeside', visibility: 'public' });
  await namesake.course({ title: 'Giving at Lakeside', visibility: 'public' });
  const ruth = await own.member();
  await openAs(page, ruth, '/marketplace');
  await page.getByRole('searchbox').fill('Lakeside');
  await expect(button(page, /Serving at Lakeside.*Your church/)).toBeVisible();
  await capture('marketplace-namesake');
  await button(page, /Giving at Lakeside.*Not your church/).click();
  await expect(text(page, /another church that is also called/)).toBeVisible();
  await capture('course-namesake');

  await page.goto('/leaderboard');
  await text(page, 'Global').click();
  await expect(button(page, 'Show my name')).toBeVisible();
  await capture('leaderboard-name-question');
  await button(page, 'Show my name').click();
  await expect(button(page, 'Show my name')).toBeHidden();
  expect((await ruth.get('/me')).user.showsNameGlobally).toBe(true);
});
