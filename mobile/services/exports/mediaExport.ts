import type { MediaExtension } from '@pathlamp/domain/media';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { ExportFile } from './types';

/** One of a lesson's files, to be shared under a name that people can read. */
export function mediaExport(media: StoredFile, title: string): ExportFile {
  return { name: [title], format: media.name.split('.').at(-1) as MediaExtension, media };
}
