import { afterAll, expect, test } from 'vitest';
import { startMailReceiver } from '../../dev/mailReceiver';
import { newEmail } from '../support/accounts';
import { startWorld } from '../support/server';
import { PASSWORD } from '../support/world';

const recipients = [];
const smtp = await startMailReceiver((mail) => recipients.push(...mail.recipients), { maxClients: 3 });
afterAll(smtp.stop);
const world = await startWorld({ SMTP_URL: smtp.url });

// Enough for the pool to replace its connections, which it does after 100 mails each.
test('300 sign-ups each get one code through a mail server that allows three connections', async () => {
  const emails = Array.from({ length: 300 }, newEmail);
  await Promise.all(
    emails.map((email) => world.visitor.post('/auth/register', { email, password: PASSWORD })),
  );
  await world.visitor.post('/auth/recovery/code', { email: emails[0] });

  await expect.poll(() => recipients.length, { timeout: 90_000 }).toBe(301);
  expect(recipients.sort()).toEqual([emails[0], ...emails].sort());
}, 180_000);
