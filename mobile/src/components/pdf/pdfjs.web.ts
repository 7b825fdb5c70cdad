import type * as Pdfjs from 'pdfjs-dist';

const ASSET_PATH = '/pdfjs';

interface OpenDocument {
  promise: Promise<Pdfjs.PDFDocumentProxy>;
  referenceCount: number;
}

const openDocuments = new Map<string, OpenDocument>();

/** After one failed start of its own worker, pdf.js never tries again, so this starts it. */
function startWorker(): Promise<Worker> {
  return new Promise((resolve, reject) => {
    const scriptUrl = `${ASSET_PATH}/pdf.worker.min.mjs`;
    const worker = new Worker(scriptUrl, { type: 'module' });
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', () =>
      reject(new Error(`The worker ${scriptUrl} failed to load`)),
    );
  });
}

interface Renderer {
  getDocument: typeof Pdfjs.getDocument;
  worker: Pdfjs.PDFWorker;
}

async function createRenderer(): Promise<Renderer> {
  const { getDocument, PDFWorker } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return { getDocument, worker: PDFWorker.create({ port: await startWorker() }) };
}

let rendererPromise: Promise<Renderer> | undefined;

/** The worker is shared and never stopped, because starting another would need the network. */
export function loadRenderer(): Promise<Renderer> {
  rendererPromise ??= createRenderer().catch((error: unknown) => {
    rendererPromise = undefined;
    throw error;
  });
  return rendererPromise;
}

async function loadDocument(uri: string): Promise<Pdfjs.PDFDocumentProxy> {
  const { getDocument, worker } = await loadRenderer();
  return getDocument({
    url: uri,
    worker,
    wasmUrl: `${ASSET_PATH}/wasm/`,
    standardFontDataUrl: `${ASSET_PATH}/standard_fonts/`,
    cMapUrl: `${ASSET_PATH}/cmaps/`,
    iccUrl: `${ASSET_PATH}/iccs/`,
    isEvalSupported: false,
  }).promise;
}

/** Keeps the document at `uri` parsed until the returned function is called. */
export function retainPdfDocument(uri: string): () => void {
  const entry = openDocuments.get(uri) ?? { promise: loadDocument(uri), referenceCount: 0 };
  openDocuments.set(uri, entry);
  entry.referenceCount += 1;
  // Deferred, so that the pages which replace these in the same commit reuse the document.
  return () =>
    queueMicrotask(() => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      openDocuments.delete(uri);
      entry.promise.then((pdf) => pdf.destroy()).catch(() => undefined);
    });
}

/** A browser without a GPU copies a 2D canvas for every frame, but a bitmap only once. */
function createBitmapCanvas(bitmap: ImageBitmap): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
  Object.assign(canvas.style, { display: 'block', width: '100%', height: '100%' });
  return canvas;
}

/** Frees the pixels now; Safari limits canvas memory and collects it late. */
export function releaseCanvas(canvas: HTMLCanvasElement | null | undefined): void {
  if (!canvas) return;
  canvas.remove();
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
  canvas.width = 0;
}

interface DrawRequest {
  uri: string;
  page: number;
  pixelWidth: number;
  signal: AbortSignal;
}

/** Draws a page of a retained document on a new canvas. Rejects once `signal` is aborted. */
export async function drawPdfPage(request: DrawRequest): Promise<HTMLCanvasElement> {
  const { uri, page, pixelWidth, signal } = request;
  const pdf = await openDocuments.get(uri)?.promise;
  if (!pdf) throw new Error(`The PDF document ${uri} is not retained`);
  const pdfPage = await pdf.getPage(page);
  signal.throwIfAborted();

  const scale = pixelWidth / pdfPage.getViewport({ scale: 1 }).width;
  const viewport = pdfPage.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = pixelWidth;
  canvas.height = Math.max(1, Math.round(viewport.height));

  const task = pdfPage.render({ canvas, viewport });
  const cancelTask = (): void => task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    await task.promise;
    const bitmap = await createImageBitmap(canvas);
    signal.throwIfAborted();
    return createBitmapCanvas(bitmap);
  } finally {
    releaseCanvas(canvas);
    signal.removeEventListener('abort', cancelTask);
    pdfPage.cleanup();
  }
}
