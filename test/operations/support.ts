import { once } from 'node:events';
import { request } from 'node:http';
import { onTestFinished } from 'vitest';
import { createSite } from '../../bench/site';
import { createWorld } from '../support/world';

const SMALL = { users: 80, members: 80, courses: 3, lessons: 6, enrollments: 130, publicCourses: 0 };

/** A database of its own for one test, with a church in it. Its servers end with the test. */
export async function openSite(size = {}) {
  const { fill, remove } = await createSite({ ...SMALL, ...size }, Number(process.env.SEED ?? 1));
  onTestFinished(remove);
  return fill();
}

export function worldAt({ sandbox }, { origin }) {
  const world = createWorld({ ...sandbox, environment: { ...sandbox.environment, PUBLIC_URL: origin } });
  onTestFinished(() => world.close());
  return world;
}

export function logOf(server) {
  return server
    .output()
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

export const bearer = ({ token }) => ({ Authorization: `Bearer ${token}` });

/** Sends a request's head, and leaves its body and the reading of its reply to the test. */
export function begin({ origin }, method, path, headers = {}, agent = false) {
  const outgoing = request(`${origin}/api${path}`, { method, headers, agent }).on('error', () => undefined);
  const reply = once(outgoing, 'response').then(
    ([response]) => response.on('error', () => undefined),
    () => undefined,
  );
  outgoing.flushHeaders();
  return { outgoing, reply };
}

export function beginUpload(server, person, firstBytes) {
  const upload = begin(server, 'POST', '/media', {
    ...bearer(person),
    'Content-Type': 'multipart/form-data; boundary=cut',
  });
  upload.outgoing.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="talk.mp4"\r\n\r\n');
  upload.outgoing.write(firstBytes);
  return { ...upload, finish: () => upload.outgoing.end('\r\n--cut--\r\n') };
}
