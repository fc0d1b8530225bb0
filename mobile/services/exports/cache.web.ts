import { bearer, inOwnLanguage } from '@/services/api/httpApi';
import { fetchBlob } from '@/services/media/fetchBlob';
import { loadCode } from '../code/loadCode';
import type { ExportCache, ExportJob } from './types';

// A browser's cache is the page's memory, and holds the latest export alone.
const files = new Map<string, BlobPart>();

function store({ fileName, signal }: ExportJob, content: BlobPart) {
  signal.throwIfAborted();
  files.clear();
  files.set(fileName, content);
  return fileName;
}

export function readExport(path: string, mime: string) {
  const content = files.get(path);
  if (content === undefined) throw new Error('An export was shared before it was written.');
  return new File([content], path, { type: mime });
}

const loadPdfWriter = () => import('./pdfWriter');

export const exportCache: ExportCache = {
  write: (text, job) => Promise.resolve(store(job, text)),
  copy: async (address, job) => store(job, await (await fetch(address)).blob()),
  async downloadCsv(uri, token, job) {
    const options = { signal: job.signal, onProgress: (bytes: number) => job.onProgress({ bytes }) };
    return store(job, await fetchBlob({ uri, headers: { ...bearer(token), ...inOwnLanguage() } }, options));
  },
  async print(document, job) {
    const { writePdf } = await loadCode(loadPdfWriter);
    return store(job, await writePdf(document, job));
  },
  preparePrinting: () => void loadPdfWriter().catch(() => undefined),
  clear: () => files.clear(),
};
