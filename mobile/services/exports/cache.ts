import { CSV_HEADER, RECORDS_HEADER, STEP_PEOPLE_HEADER } from '@pathlamp/domain/reports';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { bearer } from '@/services/api/httpApi';
import { downloadFile } from '@/services/media/downloadFile';
import type { ExportCache, ExportJob } from './types';

// The receiving app may still be reading a file well after the share sheet has closed.
const KEPT_FOR_MS = 60 * 60 * 1000;

const exportsFolder = () => new Directory(Paths.cache, 'exports');

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Each export has a folder named by its time, so that one never overwrites another of the same name. */
async function store({ fileName, signal }: ExportJob, fill: (file: File) => unknown) {
  const folder = new Directory(exportsFolder(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  const isOld = ({ name }: File | Directory) => Math.abs(Date.now() - Number(name)) > KEPT_FOR_MS;
  exportsFolder().list().filter(isOld).forEach(remove);

  const file = new File(folder, fileName);
  let wanted = false;
  try {
    await fill(file);
    wanted = !signal.aborted;
    return file.uri;
  } finally {
    if (!wanted) remove(folder);
  }
}

function opensAsCsv(file: File) {
  return [CSV_HEADER, RECORDS_HEADER, STEP_PEOPLE_HEADER].some((text) => {
    const header = new TextEncoder().encode(text);
    const handle = file.open();
    const opening = handle.readBytes(header.length);
    handle.close();
    return header.every((byte, index) => opening[index] === byte);
  });
}

export const exportCache: ExportCache = {
  write: (text, job) => store(job, (file) => file.write(text)),
  copy: (address, job) => store(job, (file) => new File(address).copy(file)),
  downloadCsv(uri, token, job) {
    const options = {
      signal: job.signal,
      isRight: opensAsCsv,
      onProgress: (bytes: number) => job.onProgress({ bytes }),
    };
    return store(job, (file) => downloadFile({ uri, headers: bearer(token) }, file, options));
  },
  async print({ html, size, margin }, job) {
    // iOS takes its margins from here, and Android from the document's @page rule.
    const margins = margin ? { top: margin, right: margin, bottom: margin, left: margin } : undefined;
    // Android would otherwise enlarge the text by the system's setting, and overflow the page.
    const { uri } = await printToFileAsync({ html, ...size, margins, textZoom: 100 });
    return store(job, (file) => new File(uri).move(file));
  },
  // A phone has all it needs built in.
  preparePrinting: () => undefined,
  clear: () => remove(exportsFolder()),
};
