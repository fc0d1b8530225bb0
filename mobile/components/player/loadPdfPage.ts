/** pdf.js is large, so a browser fetches it only for a lesson that needs it. */
export const loadPdfPage = () => import('./PdfPage');
