import { hash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

export const newEmail = () => `person-${randomUUID().slice(0, 8)}@example.org`;

export const otherThan = (code) => (code === '000000' ? '000001' : '000000');

const opened = new WeakSet();

/** Waits for the next unopened mail that reaches this address over SMTP, and finds its code and link. */
export async function openMail(world, address, subject) {
  for (let waited = 0; waited < 15_000; waited += 10) {
    const mail = world.mails.find(
      (each) => !opened.has(each) && each.recipients.includes(address) && subject.test(each.subject),
    );
    if (mail) {
      opened.add(mail);
      return { ...mail, code: /^\d{6}$/m.exec(mail.text)?.[0], link: /http\S+/.exec(mail.text)?.[0] };
    }
    await setTimeout(10);
  }
  throw new Error(`No mail like ${subject} reached ${address}.`);
}

export async function verifyEmail(world, person) {
  const { code } = await openMail(world, person.email, /Confirm your email/);
  await person.put('/me/email', { email: person.email, code });
  return person;
}

export async function recoveryMail(world, email) {
  await world.visitor.post('/auth/recovery/code', { email });
  return openMail(world, email, /Reset/);
}

/** What the app holds after someone has signed in at the local provider. */
export async function answerFrom(providers, { provider = 'google', ...claims } = {}) {
  const nonce = randomUUID();
  const idToken = await providers[provider].idToken({
    aud: providers.environment[`${provider.toUpperCase()}_CLIENT_ID`],
    nonce: hash('sha256', nonce),
    sub: randomUUID(),
    email: newEmail(),
    email_verified: true,
    hd: 'example.org',
    ...claims,
  });
  return { provider, idToken, nonce };
}

export const bearerOf = ({ token }) => ({ Authorization: `Bearer ${token}` });

export async function isSignedIn(world, session) {
  return (await world.visitor.send('GET', '/me', undefined, bearerOf(session))).status === 200;
}

/** A reply as `400 wrong_code`, or as its status alone when it is no refusal. */
export async function outcome(reply) {
  const { status, body } = await reply;
  return [status, body.error?.code].filter(Boolean).join(' ');
}

export function ageSessions(world, email) {
  return world.sql(
    `UPDATE sessions SET created_at = now() - interval '1 day', proven_at = NULL
     WHERE user_id = (SELECT id FROM users WHERE email = $1)`,
    [email],
  );
}

/** The tables in which any of these words appear. */
export async function tablesMentioning(world, ...words) {
  const tables = [];
  for (const { tablename } of await world.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )) {
    const patterns = words.map((word) => `%${word}%`);
    const rows = await world.sql(`SELECT FROM ${tablename} t WHERE t::text ILIKE ANY ($1)`, [patterns]);
    if (rows.length > 0) tables.push(tablename);
  }
  return tables;
}
