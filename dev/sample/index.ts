import type { AddressInfo } from 'node:net';
import { addSampleBible } from '../bible';
import { startMailReceiver } from '../mailReceiver';
import { LOOPBACK } from '../network';
import { startSourceServer } from '../sourceServer';
import { register } from './actions';
import { startHillside } from './hillside';
import { INVITE_CODE } from './people';
import { offerReadingPlan } from './readingPlan';
import { startRiverside } from './riverside';
import { createTimeline } from './timeline';

const FOUNDED_DAYS_AGO = 90;

/** Lives through two churches' last three months, by the API of a private server whose clock is moved. */
export async function seedSample(environment: Record<string, string>) {
  const timeline = createTimeline(new Date());
  const unread = await startMailReceiver(() => undefined);
  const settings = {
    ...environment,
    SMTP_URL: unread.url,
    SIGN_UP: 'open',
    HOST: LOOPBACK,
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  const server = await startSourceServer(settings, { clock: timeline.clock, schedule: () => undefined });
  const origin = `http://${LOOPBACK}:${(server.http.address() as AddressInfo).port}`;

  timeline.at(FOUNDED_DAYS_AGO, async () => {
    const grace = await register(origin, 'Grace Mensah');
    await startRiverside(origin, timeline, grace);
    await offerReadingPlan(grace);
    await startHillside(origin, timeline, grace);
  });
  try {
    const { db } = server.services;
    await addSampleBible(db);
    await timeline.play();
    await db.run(
      `UPDATE users SET email_verified_at = created_at,
         shows_name_globally = CASE WHEN display_name <> ALL($1) THEN display_name <> ALL($2) END`,
      [['Tomás Herrera', 'Priya Nair', 'Frank Holloway'], ['Amir Hosseini']],
    );
    await db.run(`UPDATE churches SET invite_code = $1 WHERE name = 'Riverside Chapel'`, [INVITE_CODE]);
    // Their mail begins now, or three months of it would fill the terminal.
    await db.run('UPDATE churches SET mail_since = now() WHERE mail_since IS NOT NULL');
  } finally {
    await server.stop();
    await unread.stop();
  }
}
