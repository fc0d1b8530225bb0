// Even pdf.js's legacy build needs these, which iOS lacks before 17.4.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';
// Before pdf.js, so that it finds its worker in the page and fetches none.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import { fetchData, getDocument, PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

/** Gives part of the file as Base64, since only text crosses from a phone's app to its web view. */
export type ReadRange = (begin: number, end: number) => Promise<string>;

const SCAN_DECODERS: Record<string, string> = { 'jbig2.wasm': jbig2, 'openjpeg.wasm': openjpeg };

class BundledDecoders {
  async fetch({ filename }: { filename: string }) {
    const url = SCAN_DECODERS[filename];
    if (!url) throw new Error(`${filename} is not bundled.`);
    return (await fetchData(url, 'bytes')) as Uint8Array;
  }
}

/** Opens a PDF that is read piece by piece, as its pages are asked for. */
export function openPdf(bytes: number, readRange: ReadRange, onFailure: () => void) {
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
    BinaryDataFactory: BundledDecoders,
    verbosity: 0,
  });
}
