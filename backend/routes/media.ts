import { mediaApi } from '@pathlamp/domain/media';
import type { Response } from 'express';
import { announcedFileBytes, receiveFile } from '../middleware/upload';
import { notFound } from '../refusal';
import { locateMedia, storeUpload } from '../services/media';
import { identifyMedia } from '../services/mediaFormat';
import { assertRoom, discardUpload, getStorageUse } from '../services/mediaStorage';
import { rawRoute, route } from './route';

function sendFile(response: Response, { file, mime }: { file: string; mime: string }) {
  // Revalidated on each use, so that a browser's copy ends with the person's access.
  const headers = { 'Content-Type': mime, 'Cache-Control': 'private, no-cache' };
  return new Promise<void>((resolve, reject) => {
    response.sendFile(file, { headers, dotfiles: 'allow' }, (error?: NodeJS.ErrnoException) => {
      // A player drops its connection at every seek, which is no fault.
      if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') resolve();
      else reject(error.code === 'ENOENT' ? notFound('File') : error);
    });
  });
}

export const mediaRoutes = [
  route(mediaApi.upload, async (call, _input, _grant, { request }) => {
    await assertRoom(call, announcedFileBytes(request));
    return call.mediaStore.withScratchFile(async (file) => {
      await receiveFile(request, file, identifyMedia);
      return storeUpload(call, file);
    });
  }),
  rawRoute(mediaApi.download, (call, input, _grant, { response }) =>
    sendFile(response, locateMedia(call, input)),
  ),
  route(mediaApi.discard, discardUpload),
  route(mediaApi.storage, getStorageUse),
];
