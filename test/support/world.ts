import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';

export const PASSWORD = 'a long walk home';

export function sampleFile(name) {
  return readFile(new URL(`../media/${name}`, import.meta.url));
}

/** Talks to the API over HTTP. `send` gives any reply; the verbs give the body and throw on a refusal. */
function caller(origin, token = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}/api${path}`, {
      method,
      redirect: 'manual',
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(json && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const verb =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 400)
        throw new Error(`${method} ${path}: ${reply.status} ${reply.body.error?.message}`);
      return reply.body;
    };

  return {
    send,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export function formWith(bytes, name) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Sets up people, churches and courses through the real API of a running server. */
export function createWorld(sandbox) {
  const origin = sandbox.environment.PUBLIC_URL;
  const pool = new pg.Pool({ connectionString: sandbox.environment.DATABASE_URL, max: 2 });
  pool.on('error', () => undefined);
  const visitor = caller(origin);

  function personFrom({ token, user }) {
    const api = caller(origin, token);
    return {
      ...api,
      id: user.id,
      email: user.email,
      user,
      token,
      enroll: (course) => api.post('/enrollments', { courseId: course.id }),
      complete: (lesson, extra = {}) =>
        api.put('/progress', { lessonId: lesson.id, positionSec: 0, completed: true, ...extra }),
      stopAt: (lesson, positionSec, extra = {}) =>
        api.put('/progress', { lessonId: lesson.id, positionSec, completed: false, ...extra }),
      upload: async (name) => (await api.post('/media', formWith(await sampleFile(name), name))).key,
      points: async () => (await api.get('/me')).user.totalPoints,
    };
  }

  /** A null name leaves the account as it is before Onboarding. */
  async function person(displayName = 'Ruth Adeyemi') {
    const account = {
      email: `member-${randomUUID().slice(0, 8)}@example.org`,
      password: PASSWORD,
      displayName: displayName ?? undefined,
    };
    return personFrom(await visitor.post('/auth/register', account));
  }

  /** `lessons` is a count of text lessons, or their fields, where `file` names a sample to attach. */
  async function course(author, { lessons = 2, visibility = 'public', ...fields } = {}) {
    const draft = await author.post('/courses', {
      title: 'Foundations of Faith',
      description: 'Grace, Scripture, prayer and life together.',
      topic: 'foundations',
      ...fields,
    });
    const added = [];
    for (const { file, ...lesson } of Array.isArray(lessons) ? lessons : Array(lessons).fill({})) {
      const defaults = { title: `Lesson ${added.length + 1}`, bodyHtml: '<p>Grace comes first.</p>' };
      const mediaKey = file && (await author.upload(file));
      added.push(await author.post(`/courses/${draft.id}/lessons`, { ...defaults, mediaKey, ...lesson }));
    }
    return { ...(await author.patch(`/courses/${draft.id}`, { visibility })), lessons: added };
  }

  async function church(name = 'Riverside Chapel') {
    const admin = await person('Grace Mensah');
    const created = await admin.post('/churches', { name, city: 'Leeds' });
    return {
      ...created,
      admin,
      course: (fields = {}) => course(admin, { churchId: created.id, visibility: 'church', ...fields }),
      async member(displayName = undefined, role = 'disciple') {
        const member = await person(displayName);
        await member.post('/churches/join', { code: created.inviteCode });
        if (role !== 'disciple') await admin.patch(`/churches/${created.id}/members/${member.id}`, { role });
        return member;
      },
    };
  }

  return {
    origin,
    visitor,
    person,
    church,
    course,
    environment: sandbox.environment,
    mails: sandbox.mails,
    logIn: async (email, password = PASSWORD) =>
      personFrom(await visitor.post('/auth/login', { email, password })),
    sql: async (text, values = []) => (await pool.query(text, values)).rows,
    close: () => pool.end(),
  };
}
