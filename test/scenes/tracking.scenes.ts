import { button, consent, expect, openAs, setTextSize, text } from '../support/browser';
import { scene } from '../support/scenes';
import { addSilentMembers, backdate, startCongregation, study, trackingAs } from '../support/tracking';

scene('a leader follows up', async ({ page, world, capture }) => {
  const { church, lead, jose } = await startCongregation(world);
  await lead.followUp(jose);
  const newcomers = [
    'Amara Eze',
    'Peter Novak',
    'Lydia Chen',
    'Joel Haddad',
    'Esther Boateng',
    'Will Turner',
  ];
  await world.sql(
    `INSERT INTO activity_days SELECT church_id, user_id, current_date - 7 * week
     FROM (SELECT *, row_number() OVER () AS n FROM memberships WHERE church_id = $1) m, generate_series(0, 11) week
     WHERE week < 2 * n AND (week + n) % 5 > 0 ON CONFLICT DO NOTHING`,
    [church.id],
  );
  await addSilentMembers(world, church, newcomers, 3);

  await openAs(page, church.admin, '/lead');
  await expect(button(page, /Daniel Okoro/)).toBeVisible();
  await capture('lead');
  await button(page, /Church settings/).scrollIntoViewIfNeeded();
  await capture('lead-foot');
  await button(page, /Foundations of Faith/).click();
  await expect(button(page, /3\. Learning to pray/)).toBeVisible();
  await capture('lead-course');

  await page.goto('/lead/members');
  await expect(text(page, '12 people')).toBeVisible();
  await capture('lead-members');
  await button(page, 'Select').click();
  for (const name of [/Daniel/, /Mei/]) await page.getByRole('checkbox', { name }).click();
  await capture('lead-members-selecting');
  await button(page, 'Cancel').click();
  await button(page, 'Course').click();
  await page.getByRole('radio', { name: 'Foundations of Faith' }).click();
  await capture('lead-members-course');
  await button(page, 'Show members').click();

  await button(page, /Daniel Okoro/).click();
  await expect(button(page, 'Call')).toBeVisible();
  await capture('lead-member');
  await button(page, 'Mark followed up').click();
  await page.getByLabel('Note (optional)').fill('Back on day shifts. Meeting for coffee on Thursday.');
  await page.getByRole('radio', { name: 'Pick a day' }).click();
  await capture('lead-follow-up');
});

scene('a new church invites its first people', async ({ page, world, capture }) => {
  const church = await world.church();
  await openAs(page, church.admin, '/lead');

  const [removedId] = await addSilentMembers(world, church, ['Sam Reid', 'Amara Eze', 'Peter Novak'], 3);
  await church.admin.delete(`/churches/${church.id}/members/${removedId}`);
  await button(page, /^Church settings/).click();
  await expect(button(page, 'Copy code')).toBeVisible();
  await capture('church-settings');
  await button(page, 'Show large QR').click();
  await capture('church-slide');
  await button(page, 'Close').click();
  await page.getByRole('searchbox').fill('amara');
  await button(page, /Amara Eze/).click();
  await capture('church-role');
  await button(page, 'Remove from church').click();
  await page.getByRole('switch', { name: /Also renew the invite code/ }).click();
  await capture('church-remove');
  await page.goto('/lead/removed');
  await expect(text(page, 'Sam Reid')).toBeVisible();
  await capture('church-removed');

  await openAs(page, await world.person(), `/join/${church.inviteCode}`);
  await button(page, 'Join Riverside Chapel').click();
  await expect(text(page, 'Choose Yes or No.')).toBeVisible();
  await capture('join-unanswered');
  await consent(page, 'Yes').click();
  await capture('join');
  await page.goto('/join/OUTDATED');
  await expect(text(page, 'Code not found')).toBeVisible();
  await capture('join-unknown');
});

scene('leading with the longest names, large text and no connection', async ({ page, world, capture }) => {
  const church = await world.church(
    'The Parish Church of Saint Bartholomew and All Angels, Upper Slaughter-on-Sea',
  );
  const course = await church.course({
    title:
      'Walking Together Through the Letters of Paul: A Year of Reading, Prayer and Practice for Every Home',
  });
  const member = await church.member('W'.repeat(40));
  await study(member, course, 1);
  await backdate(world, member, 400);
  await trackingAs(church.admin, church).followUp(member, {
    checkAgainOn: new Date().toISOString().slice(0, 10),
  });
  await setTextSize(page, 200);
  await openAs(page, church.admin, '/lead');
  await expect(text(page, 'Time to check again')).toBeVisible();
  await capture('lead-large-text');
  await button(page, /WWWW/).click();
  await expect(button(page, 'Mark followed up')).toBeVisible();
  await capture('lead-member-large-text');
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'All 2').click();
  await expect(text(page, "You're offline").last()).toBeVisible();
  await capture('lead-members-offline');
});
