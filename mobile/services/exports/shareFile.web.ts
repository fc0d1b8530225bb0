import { isInstalledWindow } from '@/lib/installation';
import { readExport } from './cache.web';
import { type ShareFile, TapNeeded } from './types';

// Safari asks before it starts a download, and reads the address only then.
const ADDRESS_LIFE_MS = 60_000;

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}

let askedForTap = false;

export const shareFile: ShareFile = async (path, mime) => {
  const file = readExport(path, mime);
  const shared = { files: [file] };
  if (!('canShare' in navigator) || !navigator.canShare(shared)) return download(file);
  const secondTry = askedForTap;
  askedForTap = false;
  // A browser refuses to share once the tap is a few seconds old, which a long report can outlast.
  await navigator.share(shared).catch((error: Error) => {
    if (error.name === 'AbortError') return;
    // An installed app has no list of downloads in which to find the file.
    askedForTap = isInstalledWindow() && !secondTry;
    if (askedForTap) throw new TapNeeded();
    download(file);
  });
};
