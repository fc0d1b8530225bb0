import { cp } from 'node:fs/promises';
import pg from 'pg';

/** Fills a sandbox with a release's database and media folder. */
export async function restore({ environment }, release) {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  await client.query(release.database);
  await client.end();
  await cp(release.mediaFolder, environment.MEDIA_DIR, { recursive: true });
  environment.SECRET_KEY = release.secretKey;
}
