import { loadCode } from '@/services/code/loadCode';
import type { ShrinkRecording } from './shrinkRecording';

export const shrinkRecording: ShrinkRecording = async (file, shrinking) => {
  const { encodeSpeech } = await loadCode(() => import('./speechEncoder'));
  const blob = await encodeSpeech(file.blob ?? new Blob(), shrinking);
  return { ...file, name: file.name.replace(/\.m4a$/i, '.mp3'), bytes: blob.size, blob };
};
