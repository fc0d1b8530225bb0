import { finished } from 'node:stream/promises';
import { type Message, message } from '@pathlamp/locales/message';
import type { Request } from 'express';
import { invalid, Refusal } from '../refusal';
import { openForm } from './upload';

const FIELD_BYTES = 512 * 1024;

interface Form {
  file: Buffer;
  fileName: string;
  fields: Map<string, string>;
}

/** Reads a form whose `file` is small enough to hold in memory, and is never written to the disk. */
export function receiveForm(
  request: Request,
  { maxBytes, tooLarge }: { maxBytes: number; tooLarge: Message },
) {
  const form = openForm(request, maxBytes, FIELD_BYTES);
  const fields = new Map<string, string>();
  const chunks: Buffer[] = [];
  let fileName: string | undefined;
  return new Promise<Form>((resolve, reject) => {
    const cutShort = () => reject(invalid(message('media.errors.cutShort')));
    form.on('field', (name, value) => fields.set(name, value));
    form.on('file', (field, stream, { filename = '' }) => {
      stream.on('error', cutShort).resume();
      if (field !== 'file') return;
      fileName = filename;
      stream.on('data', (chunk: Buffer) => chunks.push(chunk));
      stream.on('limit', () => reject(new Refusal(413, 'too_large', tooLarge)));
    });
    form.on('error', cutShort).on('close', () => {
      if (fileName === undefined) reject(invalid(message('media.errors.noFile')));
      else resolve({ file: Buffer.concat(chunks), fileName, fields });
    });
    finished(request).catch(cutShort);
    request.pipe(form);
  }).finally(() => request.unpipe(form).resume());
}
