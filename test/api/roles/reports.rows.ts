import { EVERYONE, OVERSEERS } from './stage';

/** Earned apart from the stage's church, which other rows read. */
async function earnCertificate(world) {
  const holder = await world.person();
  const course = await world.course(holder, { lessons: 1 });
  await holder.enroll(course);
  await holder.complete(course.lessons[0]);
  return (await holder.get('/certificates')).items[0];
}

export default {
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
