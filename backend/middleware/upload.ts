import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { maxBytes, TOO_LARGE_MESSAGE } from '@pathlamp/domain/media';
import busboy from 'busboy';
import type { Request } from 'express';
import type { MediaStore } from '../platform/mediaStore';
import { invalid, Refusal } from '../refusal';

const NO_FILE = 'Send one file, as multipart form data in the field “file”.';

function openForm(request: Request) {
  try {
    // One byte over, because busboy reports a file of exactly its limit as cut.
    return busboy({
      headers: request.headers,
      limits: { files: 1, parts: 10, fileSize: maxBytes('video') + 1 },
    });
  } catch {
    throw invalid(NO_FILE);
  }
}

async function receive(request: Request, target: string) {
  const form = openForm(request);
  let written: Promise<void> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      form.on('file', (field, stream) => {
        if (field !== 'file') {
          stream.on('error', reject).resume();
          return;
        }
        stream.on('limit', () => reject(new Refusal(413, 'too_large', TOO_LARGE_MESSAGE)));
        written = pipeline(stream, createWriteStream(target));
        written.catch(reject);
      });
      form.on('finish', resolve);
      for (const source of [request, form])
        source.on('error', () => reject(invalid('The upload was cut short.')));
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

/** Streams a request's file to disk and lends it to the work. */
export function withUploadedFile<Result>(
  request: Request,
  store: MediaStore,
  work: (file: string) => Promise<Result>,
) {
  return store.withScratchFile(async (file) => {
    await receive(request, file);
    return work(file);
  });
}
