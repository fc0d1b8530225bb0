import type { MediaExtension } from '@pathlamp/domain/media';
import type { StoredFile } from '@/services/device/deviceFiles';

/** Where on the screen an iPad's share popover points. */
export interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Hands a file in the cache to the system's share sheet. It resolves when the person cancels, too. */
export type ShareFile = (path: string, mime: string, anchor?: Anchor) => Promise<void>;

/** The file is ready, but the browser opens its share sheet only on a fresh tap. */
export class TapNeeded extends Error {}

export const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

/** A whole HTML document in which each `.page` element fills one sheet of paper. */
export interface PrintDocument {
  title: string;
  size: PageSize;
  html: string;
  /** For a document that has `.flow` sections instead: the margin of the pages that they run over, in points. */
  margin?: number;
}

/** A file to make. The parts of its name are joined by hyphens, and its format is its extension. */
export type ExportFile = { name: (string | null | undefined)[] } & (
  | { format: 'pdf'; document: PrintDocument }
  | { format: 'csv'; url: string }
  | { format: 'json'; text: string }
  | { format: MediaExtension; media: StoredFile }
);

export type ExportProgress = { page: number; pages: number } | { bytes: number };

export interface ExportJob {
  fileName: string;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Where exports wait to be shared. Each way of writing one resolves to its path once it is whole. */
export interface ExportCache {
  write: (text: string, job: ExportJob) => Promise<string>;
  /** Takes the address of a file on the device. */
  copy: (address: string, job: ExportJob) => Promise<string>;
  downloadCsv: (url: string, token: string, job: ExportJob) => Promise<string>;
  print: (document: PrintDocument, job: ExportJob) => Promise<string>;
  /** Fetches what printing needs, so that it will work offline. */
  preparePrinting: () => void;
  clear: () => void;
}
