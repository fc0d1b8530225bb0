import axios from 'axios';
import { bearer } from '../api';
import { checkReply, Unreachable } from '../errors';
import { type TransferOptions, withStallTimeout } from '../transfer';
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

/** Kept as bytes, since reading it as text would drop a byte-order mark. */
async function fetchBlob(url: string, token: string, { signal, onProgress }: Required<TransferOptions>) {
  const { status, headers, data } = await axios
    .get<Blob>(url, {
      headers: bearer(token),
      responseType: 'blob',
      validateStatus: null,
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    })
    .catch(() => Promise.reject(new Unreachable()));
  checkReply({ status, headers, data: data.type.includes('json') ? JSON.parse(await data.text()) : null });
  return data;
}

function loadPdfWriter() {
  return import('./pdfWriter').catch(() => Promise.reject(new Unreachable()));
}

export const exportCache: ExportCache = {
  write: (text, job) => Promise.resolve(store(job, text)),
  async downloadCsv(url, token, job) {
    const options = { signal: job.signal, onProgress: (bytes: number) => job.onProgress({ bytes }) };
    return store(job, await withStallTimeout(options, (transfer) => fetchBlob(url, token, transfer)));
  },
  async print(document, job) {
    const { writePdf } = await loadPdfWriter();
    return store(job, await writePdf(document, job));
  },
  preparePrinting: () => void loadPdfWriter().catch(() => undefined),
  clear: () => files.clear(),
};
