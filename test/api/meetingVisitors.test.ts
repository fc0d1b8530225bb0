import { expect, test } from 'vitest';
import { startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { addPerson } from '../support/people';
import { startWorld } from '../support/server';

const world = await startWorld();

const [MONDAY, TUESDAY] = ['2025-03-03', '2025-03-04'];

test('a meeting that moves takes along a visitor and someone who has left the group, but nobody who has left the church', async () => {
  const { church, admin, foundations, joel, ruth, daniel, mei, tuesday } = await startGroups(world);
  const [lesson] = foundations.lessons;
  await meetingsAs(admin, tuesday).mark(MONDAY, lesson, joel, ruth, daniel, mei);
  await admin.delete(`/groups/${tuesday.id}/members/${ruth.id}`);
  await mei.delete(`/churches/${church.id}/members/${mei.id}`);

  await meetingsAs(joel, tuesday).change(TUESDAY, lesson, {
    movedFrom: { heldOn: MONDAY, lessonId: lesson.id },
  });
  expect([await ruth.points(), await daniel.points()]).toEqual([10, 10]);
  expect((await meetingsAs(joel, tuesday).week()).days).toEqual([{ heldOn: TUESDAY, present: 3 }]);
  expect((await meetingsAs(joel, tuesday).sheet(TUESDAY)).people).toMatchObject([{ userId: joel.id }]);
});

test('a guest isn’t taken for a namesake of another group who was at the same lesson', async () => {
  const { church, admin, foundations, joel, friday } = await startGroups(world);
  const occasion = { heldOn: TUESDAY, lessonId: foundations.lessons[0].id };
  const namesake = await addPerson(church, 'Carmen Ortiz', { groupIds: [friday.id] });
  await admin.post('/attendance', { ...occasion, memberIds: [namesake.id] });

  const { guests } = await joel.patch(`/churches/${church.id}/attendance`, {
    ...occasion,
    guestNames: ['Carmen Ortiz'],
  });
  expect(guests[0].userId).not.toBe(namesake.id);
  expect((await joel.get(`/churches/${church.id}/attendance/${TUESDAY}`)).people).toEqual(guests);
});

test('nobody has missed a meeting whose only guest has been erased', async () => {
  const { church, admin, joel, ruth, tuesday } = await startGroups(world);
  const meetings = meetingsAs(joel, tuesday);
  const reason = async () => (await joel.get(`/churches/${church.id}/members/${ruth.id}`)).due;
  await meetings.mark(MONDAY, null, joel);
  const { guests } = await meetings.change(TUESDAY, null, { guestNames: ['Carmen Ortiz'] });
  expect(await reason()).toBe('missed-meetings');
  await admin.delete(`/churches/${church.id}/people/${guests[0].userId}`);
  expect(await reason()).toBeNull();
});
