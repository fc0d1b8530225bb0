import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import {
  DOCUMENT_TOO_LARGE,
  importsApi,
  MAX_DOCUMENT_BYTES,
  problemWithDocument,
} from '@pathlamp/domain/imports';
import type { Request } from 'express';
import type { UserCall } from '../context';
import { receiveForm } from '../middleware/form';
import { Refusal } from '../refusal';
import { importCourse, previewImport, type SentDocument } from '../services/imports/imports';
import { route } from './route';

const DOCUMENTS_PER_ACCOUNT = { name: 'document', tries: 200, minutes: 60 };

/** It waits its turn on the disk. */
async function receiveDocument(request: Request, file: string): Promise<SentDocument> {
  const form = await receiveForm(request, { maxBytes: MAX_DOCUMENT_BYTES, tooLarge: DOCUMENT_TOO_LARGE });
  const problem = problemWithDocument({ name: form.fileName, bytes: form.file.length });
  if (problem) throw new Refusal(415, 'wrong_type', problem);
  await writeFile(file, form.file);
  return {
    file,
    name: form.fileName,
    digest: createHash('sha256').update(form.file).digest('hex'),
    idempotencyKey: request.get('Idempotency-Key'),
    isAbandoned: () => request.socket.destroyed,
  };
}

async function withDocument<Result>(
  call: UserCall,
  request: Request,
  work: (sent: SentDocument) => Promise<Result>,
) {
  await call.limiter.spend([DOCUMENTS_PER_ACCOUNT, call.userId]);
  return call.mediaStore.withScratchFile(async (file) => work(await receiveDocument(request, file)));
}

export const importRoutes = [
  route(importsApi.preview, (call, _input, _grant, { request }) =>
    withDocument(call, request, (sent) => previewImport(call, sent)),
  ),
  route(importsApi.create, (call, input, _grant, { request }) =>
    withDocument(call, request, (sent) => importCourse(call, input, sent)),
  ),
];
