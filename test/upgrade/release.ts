import { readFileSync } from 'node:fs';

/** What a release stored and answered, recorded by running it. The files are never edited. */
export function recordedRelease(version) {
  const folder = `test/upgrade/${version}`;
  const read = (name) => readFileSync(`${folder}/${name}`, 'utf8');
  const { storage, files } = JSON.parse(read('device.json'));
  return {
    ...JSON.parse(read('server.json')),
    database: read('database.sql'),
    mediaFolder: `${folder}/media`,
    calls: read('calls.jsonl')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    device: {
      storage,
      files: files.map((file) => ({ ...file, bytes: readFileSync(`${folder}/device-files/${file.name}`) })),
    },
  };
}
