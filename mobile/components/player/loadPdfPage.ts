import { Unreachable } from '@/services/api/errors';

/** pdf.js is large, so a browser fetches it only for a lesson that needs it. */
export function loadPdfPage() {
  return import('./PdfPage').catch(() => Promise.reject(new Unreachable()));
}
