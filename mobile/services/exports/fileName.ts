import { cleanLine } from '@pathlamp/domain/fields';
import type { ExportFile } from './types';

// File systems allow 255 bytes, and a receiver may add " (1)".
const LONGEST_STEM_BYTES = 200;
// What Windows forbids, and what Android can't parse in a file's address.
const SEPARATORS = /[/\\|]/g;
const FORBIDDEN = /[<>:"?*^`{}[\]\u061C\u200E\u200F]/g;

/** As Apple's file systems store it, with accents and Hangul taken apart. */
function storedBytes(character: string) {
  return new TextEncoder().encode(character.normalize('NFD')).length;
}

/** A name that people can read and any device can store, as "Certificate - Foundations of Faith.pdf". */
export function fileNameOf({ name, format }: Pick<ExportFile, 'name' | 'format'>) {
  const whole = name
    .map((part) => cleanLine((part ?? '').replace(SEPARATORS, '-').replace(FORBIDDEN, ' ')))
    .filter(Boolean)
    .join(' - ');
  let bytes = 0;
  const kept = Array.from(whole).filter(
    (character) => (bytes += storedBytes(character)) <= LONGEST_STEM_BYTES,
  );
  return `${kept.join('').replace(/[ .-]+$/, '')}.${format}`;
}
