import helmet from 'helmet';
import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL }: Settings) {
  const secure = PUBLIC_URL.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure && { includeSubDomains: false },
    // The window of a Google or Apple sign-in must be able to answer the page that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // pdf.js decodes scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // The MP3 encoder starts its worker from its own code.
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
