import { createWriteStream } from 'node:fs';
import { finished, pipeline } from 'node:stream/promises';
import { maxBytes, MEGABYTE, TOO_LARGE_MESSAGE } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import busboy from 'busboy';
import type { Request } from 'express';
import { invalid, Refusal } from '../refusal';

const NO_FILE = message('media.errors.noFile');
/** More than a form's boundaries and headers ever take. */
const FORM_BYTES = 16 * 1024;
/** By the first look, more is on disk than any file but a video may have. */
const INSPECT_EVERY = { bytes: maxBytes('pdf') + MEGABYTE, ms: 60_000 };

type Inspect = (receivedBytes: number) => Promise<unknown>;

const tooLarge = () => new Refusal(413, 'too_large', TOO_LARGE_MESSAGE);

/** The least that the request's file can weigh, so that a hopeless upload is refused before it is read. */
export function announcedFileBytes(request: Request) {
  const bytes = Math.max(0, Number(request.get('Content-Length') ?? 0) - FORM_BYTES);
  if (bytes > maxBytes('video')) throw tooLarge();
  return bytes;
}

export function openForm(request: Request, fileBytes: number, fieldSize = FORM_BYTES) {
  try {
    // One byte over, because busboy reports a file of exactly its limit as cut.
    return busboy({
      headers: request.headers,
      defParamCharset: 'utf8',
      limits: { files: 1, parts: 10, fieldSize, fileSize: fileBytes + 1 },
    });
  } catch {
    throw invalid(NO_FILE);
  }
}

function inspecting(inspect: Inspect) {
  return async function* (chunks: AsyncIterable<Buffer>) {
    let bytes = 0;
    let last = { bytes, at: performance.now() };
    for await (const chunk of chunks) {
      yield chunk;
      bytes += chunk.length;
      if (bytes - last.bytes < INSPECT_EVERY.bytes && performance.now() - last.at < INSPECT_EVERY.ms)
        continue;
      last = { bytes, at: performance.now() };
      await inspect(bytes);
    }
  };
}

/** Streams a request's file to `target`. `inspect` is called now and then during a large or slow one, and may refuse the rest. */
export async function receiveFile(request: Request, target: string, inspect: Inspect) {
  const form = openForm(request, maxBytes('video'));
  let written: Promise<void> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      const cutShort = () => reject(invalid(message('media.errors.cutShort')));
      form.on('file', (field, stream) => {
        if (field !== 'file') {
          stream.on('error', cutShort).resume();
          return;
        }
        stream.on('limit', () => reject(tooLarge()));
        written = pipeline(stream, inspecting(inspect), createWriteStream(target));
        written.catch(reject);
      });
      form.on('finish', resolve).on('error', cutShort);
      // Unlike a listener, this also reports a caller who left before now.
      finished(request).catch(cutShort);
      request.pipe(form);
    });
    await (written ?? Promise.reject(invalid(NO_FILE)));
  } catch (error) {
    request.unpipe(form).resume();
    form.destroy();
    await Promise.allSettled([written]);
    throw error;
  }
}
