import { maxBytes, mediaApi } from '@pathlamp/domain/media';
import type { Request, Response } from 'express';
import { announcedFileBytes, receiveFile } from '../middleware/upload';
import { notFound } from '../refusal';
import { locateMedia, storeUpload } from '../services/media/media';
import { assertPlausible } from '../services/media/mediaFormat';
import {
  discardUpload,
  getStorageUse,
  releaseRoom,
  reserveRoom,
  type UploadCall,
} from '../services/media/mediaStorage';
import { rawRoute, route } from './route';

function sendFile(response: Response, { file, mime }: { file: string; mime: string }) {
  // Revalidated on each use, so that a browser's copy ends with the person's access.
  const headers = { 'Content-Type': mime, 'Cache-Control': 'private, no-cache' };
  return new Promise<void>((resolve, reject) => {
    response.sendFile(file, { headers, dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) => {
      // A player drops its connection at every seek, which is no fault.
      if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') resolve();
      else reject(error.code === 'ENOENT' ? notFound('file') : error);
    });
  });
}

function receiveUpload(upload: UploadCall, request: Request) {
  const announced = announcedFileBytes(request);
  return upload.mediaStore
    .withScratchFile(async (file) => {
      await reserveRoom(upload, announced, 0);
      await receiveFile(request, file, async (received) => {
        await reserveRoom(upload, announced, received);
        if (received > maxBytes('pdf')) await assertPlausible(file);
      });
      return storeUpload(upload, file);
    })
    .finally(() => releaseRoom(upload));
}

export const mediaRoutes = [
  route(mediaApi.upload, (call, _input, _grant, { request }) => receiveUpload(call, request)),
  rawRoute(mediaApi.download, (call, input, _grant, { response }) =>
    sendFile(response, locateMedia(call, input)),
  ),
  route(mediaApi.discard, discardUpload),
  route(mediaApi.storage, getStorageUse),
];
