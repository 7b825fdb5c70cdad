const WORKER_MODULE = 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// On Node 20, pdf.js replaces these functions with far slower polyfills. The test server shares the
// process, so they are restored.
const { parse, stringify } = JSON;
const { push } = Array.prototype;

export const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
// `getDocument` would load this module later, and it has the same polyfills.
await import(WORKER_MODULE);

Object.assign(JSON, { parse, stringify });
Object.assign(Array.prototype, { push });
