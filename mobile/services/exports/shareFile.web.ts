import { readExport } from './cache.web';
import type { ShareFile } from './types';

// Safari asks before it starts a download, and reads the address only then.
const ADDRESS_LIFE_MS = 60_000;

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}

export const shareFile: ShareFile = async (path, mime) => {
  const file = readExport(path, mime);
  const shared = { files: [file] };
  if (!('canShare' in navigator) || !navigator.canShare(shared)) return download(file);
  // A browser refuses to share once the tap is a few seconds old, which a long report can outlast.
  await navigator.share(shared).catch((error: Error) => {
    if (error.name !== 'AbortError') download(file);
  });
};
