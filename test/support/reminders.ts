import { JOBS } from '../../backend/jobs';
import { runDueJobs } from '../../backend/jobs/scheduler';

/** Marks addresses as verified, without the wait for each one's code. */
export function verified(world, ...people) {
  return world.sql('UPDATE users SET email_verified_at = created_at WHERE id = ANY($1)', [
    people.map(({ id }) => id),
  ]);
}

/** A church with its mail on, and Ruth in it with a verified address. */
export async function startMailingChurch(world, timeZone = 'UTC') {
  const church = await world.church();
  await church.admin.patch(`/churches/${church.id}`, { timeZone });
  const ruth = await church.member();
  await verified(world, ruth);
  return { church, admin: church.admin, ruth };
}

/** The scheduled mails that have reached a person. */
export function mailsTo(world, { email }) {
  return world.mails.filter(({ recipients, headers }) => recipients.includes(email) && headers.has('list'));
}

export const linksIn = (mail) => mail.text.match(/http\S+/g).map((url) => url.replace(/^http:\/\/[^/]+/, ''));

const MAIL_JOBS = JOBS.filter(({ name }) => name === 'send due mail');

/** Runs the job at a moment, and gives the subjects of what that sent to a person. */
export async function runMailAt(world, moment, person, services = world.services) {
  const before = mailsTo(world, person).length;
  world.clock.set(moment);
  // Another test may have run it at this very moment.
  await world.sql('DELETE FROM job_runs');
  await runDueJobs(services, undefined, MAIL_JOBS);
  return mailsTo(world, person)
    .slice(before)
    .map(({ subject }) => subject);
}
