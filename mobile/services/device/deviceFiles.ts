import type { MediaSource } from '@/services/media/media';
import type { TransferOptions } from '@/services/media/transfer';

export interface StoredFile {
  name: string;
  bytes: number;
}

export interface DownloadOptions extends TransferOptions {
  /** Someone is waiting to see the file. */
  awaited?: boolean;
}

/** One account's files on this device: lesson texts and media, which are too large for its key-value stores. */
export interface DeviceFiles {
  /** Oldest first. */
  list(): Promise<StoredFile[]>;
  readText(name: string): Promise<string>;
  readRange(name: string, begin: number, end: number): Promise<Uint8Array>;
  /** An address that players and images can load. */
  addressOf(name: string): Promise<string>;
  writeText(name: string, text: string): Promise<void>;
  /** Stores nothing unless exactly the expected bytes arrive. */
  download(file: StoredFile, source: MediaSource, options: DownloadOptions): Promise<void>;
  /** Makes a file that can't be stored readable all the same, until the app closes or others take its place. */
  borrow(file: StoredFile, source: MediaSource, options: TransferOptions): Promise<void>;
  remove(name: string): Promise<void>;
  /** Also empties the caches that players and images keep for themselves. */
  clear(): Promise<void>;
  /** The room for a file, of which a part may have arrived already. */
  roomFor(name: string): Promise<number>;
  /** Asks that the files be spared when the device clears space. */
  askToLast(): Promise<unknown>;
}
