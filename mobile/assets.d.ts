declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.pfb' {
  const url: string;
  export default url;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
