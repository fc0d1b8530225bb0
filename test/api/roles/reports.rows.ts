import { finish } from '../../support/groups';
import { ADMINS, EVERYONE, OVERSEERS } from './stage';

/** Earned apart from the stage's church, which other rows read. */
async function earnCertificate(world) {
  const holder = await world.person();
  const course = await world.course(holder, { lessons: 1 });
  await holder.enroll(course);
  await holder.complete(course.lessons[0]);
  return (await holder.get('/certificates')).items[0];
}

/** A certificate of the stage's church whose holder has been renamed since. */
async function misnamed(stage) {
  const { church, course, member } = stage;
  stage.renamed ??= await finish(member, course).then(() =>
    member.patch('/me', { displayName: 'Dan Okoro' }),
  );
  return `/churches/${church.id}/certificates/${(await member.get('/certificates')).items[0].serial}/name`;
}

export default {
  'GET /churches/:churchId/certificates/:serial/name': [ADMINS, async (stage) => [await misnamed(stage)]],
  'PUT /churches/:churchId/certificates/:serial/name': [
    ADMINS,
    async (stage) => [await misnamed(stage), { holderName: 'Dan Okoro' }],
  ],
  'GET /reports/members-without-rows': [
    OVERSEERS,
    ({ church }) => [`/reports/members-without-rows?churchId=${church.id}`],
  ],
  'GET /reports/members.csv': [OVERSEERS, ({ church }) => [`/reports/members.csv?churchId=${church.id}`]],
  'GET /reports/church': [
    OVERSEERS,
    ({ church }) => [`/reports/church?churchId=${church.id}&from=2026-01-01T00:00:00Z`],
  ],
  'GET /certificates/:serial': [
    EVERYONE,
    async (stage) => {
      stage.certificate ??= await earnCertificate(stage.world);
      return [`/certificates/${stage.certificate.serial}`];
    },
  ],
};
