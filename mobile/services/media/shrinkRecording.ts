import type { PickedFile } from './pickDocument';

export interface Shrinking {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

export type ShrinkRecording = (file: PickedFile, shrinking: Shrinking) => Promise<PickedFile>;

/** Only a browser has the decoders for it. The phone app says how to do it instead. */
export const shrinkRecording = undefined as ShrinkRecording | undefined;
