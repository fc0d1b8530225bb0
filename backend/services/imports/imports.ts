import type { Course } from '@pathlamp/domain/courses';
import { type ParsedInputOf, SLOW_TIMEOUT_MS } from '@pathlamp/domain/endpoint';
import { importsApi, titleFromFileName } from '@pathlamp/domain/imports';
import { message } from '@pathlamp/locales/message';
import pLimit from 'p-limit';
import type { UserCall } from '../../context';
import { insertCourse, lockCourse, recountCourse } from '../../queries/courses/courses';
import { insertLesson } from '../../queries/lessons/lessons';
import { found, invalid, Refusal } from '../../refusal';
import { once } from '../common/idempotency';
import { attachExtraFiles } from '../lessons/lessonFiles';
import { BLANK_LESSON } from '../lessons/lessons';
import { storePicture } from '../media/media';
import { assertDiskRoom, discardUnsaved } from '../media/mediaStorage';
import type { splitDocument } from './outline';

export interface SentDocument {
  file: string;
  name: string;
  digest: string;
  idempotencyKey: string | undefined;
  isAbandoned: () => boolean;
}

type ImportInput = ParsedInputOf<typeof importsApi.create>;
type SplitDocument = Awaited<ReturnType<typeof splitDocument>>;

/** Documents get half the worker threads at most, so that saves and uploads never wait for one. */
const inTurn = pLimit(2);

/** Leaves a minute to store the lessons before the app stops waiting. */
const TIME_LIMIT_MS = SLOW_TIMEOUT_MS - 60_000;

/** Gives a function that runs a step, unless the author has left or the time is up. */
function stepsFor({ clock }: UserCall, sent: SentDocument) {
  const deadline = clock().getTime() + TIME_LIMIT_MS;
  return <Result>(step: () => Promise<Result>) => {
    if (sent.isAbandoned()) throw invalid(message('media.errors.cutShort'));
    if (clock().getTime() > deadline) throw new Refusal(413, 'too_large', message('imports.errors.tooSlow'));
    return step();
  };
}

export function previewImport(call: UserCall, sent: SentDocument) {
  const step = stepsFor(call, sent);
  const task = { file: sent.file, language: call.language };
  return inTurn(() => step(() => call.workers.run('previewDocument', task)));
}

function insertDraft(outer: UserCall, input: ImportInput & { title: string }, { lessons }: SplitDocument) {
  const { title, language, topic = 'other', churchId = null } = input;
  return outer.db.transaction(async (db) => {
    const fields = {
      title,
      topic,
      language,
      churchId,
      description: '',
      coverKey: null,
      authorId: outer.userId,
    };
    const { id } = await insertCourse(db, fields, outer.now);
    for (const [index, text] of lessons.entries()) {
      const lesson = { ...BLANK_LESSON, ...text };
      await insertLesson(db, id, index + 1, {
        ...lesson,
        ...(await attachExtraFiles({ ...outer, db }, churchId, lesson)),
      });
    }
    await recountCourse(db, id, outer.now);
    return found(await lockCourse(db, id, 'shared'), 'course');
  });
}

/** Pictures are stored first, as uploads, so that no connection is held meanwhile. Those that no lesson took are removed. */
export async function importCourse(call: UserCall, input: ImportInput, sent: SentDocument) {
  const { file, idempotencyKey } = sent;
  const task = { file, language: call.language, splitAt: input.splitAt };
  const step = stepsFor(call, sent);
  const document = await inTurn(() => step(() => call.workers.run('splitDocument', task)));
  const title = input.title ?? document.title ?? titleFromFileName(sent.name) ?? call.t('imports.untitled');
  const language = input.language ?? call.language;
  const insert = (inner: UserCall) => step(() => insertDraft(inner, { ...input, title, language }, document));
  try {
    await assertDiskRoom(
      call,
      document.pictures.reduce((sum, { bytes }) => sum + bytes.length, 0),
    );
    for (const [index, { key, bytes, crop }] of document.pictures.entries()) {
      await step(() =>
        storePicture(call, key, bytes, crop).catch((error: unknown) => {
          const unreadable = error instanceof Refusal && error.code !== 'storage_full';
          throw unreadable ? invalid(message('imports.errors.badPicture', { number: index + 1 })) : error;
        }),
      );
    }
    if (!idempotencyKey) return await insert(call);
    return (await once(call, idempotencyKey, [importsApi.create.path, input, sent.digest], insert)) as Course;
  } finally {
    for (const { key } of document.pictures) await discardUnsaved(call, key);
  }
}
