// Even pdf.js's legacy build needs these, which iOS lacks before 17.4.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';
// Before pdf.js, so that it finds its worker in the page and fetches none.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import { fetchData, getDocument, PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PDF_RESOURCES } from './pdfResources';

/** Gives part of the file as Base64, since only text crosses from a phone's app to its web view. */
export type ReadRange = (begin: number, end: number) => Promise<string>;

/** Opens a PDF that is read piece by piece, as its pages are asked for. */
export function openPdf(bytes: number, readRange: ReadRange, onFailure: () => void) {
  class BundledResources {
    async fetch({ filename }: { filename: string }) {
      const url = PDF_RESOURCES.get(filename);
      if (!url) throw new Error(`${filename} is not bundled.`);
      const arriving = fetchData(url, 'bytes') as Promise<Uint8Array>;
      // pdf.js would draw the page without whatever needs it.
      arriving.catch(onFailure);
      return arriving;
    }
  }

  const range = new PDFDataRangeTransport(bytes, null);
  range.requestDataRange = (begin, end) => {
    readRange(begin, end).then((text) => range.onDataRange(begin, toByteArray(text)), onFailure);
  };
  return getDocument({
    range,
    rangeChunkSize: 256 * 1024,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    BinaryDataFactory: BundledResources,
    verbosity: 0,
  });
}
