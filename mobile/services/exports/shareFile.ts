import { shareAsync } from 'expo-sharing';
import type { ShareFile } from './types';

export const shareFile: ShareFile = (path, mime, anchor) => shareAsync(path, { mimeType: mime, anchor });
