// The entry of the child process that pdfProcess.ts forks. It is plain JavaScript, so that Node
// runs it without a loader; a bundle of the server ships it beside its own entry.
import { readFile } from 'node:fs/promises';
import { isMainThread, parentPort, Worker } from 'node:worker_threads';

const MEMORY_POLL_INTERVAL_MS = 50;

async function inspectDocument(data, { maxPageCount }) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data,
    isEvalSupported: false,
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    if (document.numPages > maxPageCount) return { failure: 'too_many_pages' };
    const pageSizes = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const { width, height } = (await document.getPage(pageNumber)).getViewport({ scale: 1 });
      pageSizes.push({ width: Number(width.toFixed(2)), height: Number(height.toFixed(2)) });
    }
    return { pageSizes };
  } catch (error) {
    return { failure: error.name === 'PasswordException' ? 'password_protected' : 'damaged' };
  } finally {
    await loadingTask.destroy();
  }
}

/** The `drawPage` options that cover the crop box of `page` and compensate for its rotation. */
function getVisiblePlacement(page) {
  // A PDF rectangle may name its corners in any order, which makes its size negative.
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const left = Math.max(...boxes.map(({ x, width }) => Math.min(x, x + width)));
  const right = Math.min(...boxes.map(({ x, width }) => Math.max(x, x + width)));
  const bottom = Math.max(...boxes.map(({ y, height }) => Math.min(y, y + height)));
  const top = Math.min(...boxes.map(({ y, height }) => Math.max(y, y + height)));
  const upright = { width: right - left, height: top - bottom };
  const sideways = { width: upright.height, height: upright.width };

  const rotate = page.getRotation();
  switch (((rotate.angle % 360) + 360) % 360) {
    case 90:
      return { x: right, y: bottom, ...sideways, rotate };
    case 180:
      return { x: right, y: top, ...upright, rotate };
    case 270:
      return { x: left, y: top, ...sideways, rotate };
    default:
      return { x: left, y: bottom, ...upright };
  }
}

async function overlayDocument(data, { overlay }) {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    // The empty user password opens a file that has only an owner password.
    const document = await PDFDocument.load(data, { password: '', updateMetadata: false });
    const overlayPages = await document.embedPages((await PDFDocument.load(overlay)).getPages());
    for (const [index, overlayPage] of overlayPages.entries()) {
      const page = document.getPage(index);
      page.drawPage(overlayPage, getVisiblePlacement(page));
    }
    return { content: await document.save() };
  } catch {
    return { failure: 'damaged' };
  }
}

const TASKS = { inspect: inspectDocument, overlay: overlayDocument };

async function runTask({ task, maxMemoryBytes }) {
  const content = await readFile(task.path);
  const data = new Uint8Array(content.buffer, content.byteOffset, content.byteLength);
  const result = await TASKS[task.name](data, task);
  const isReusable = !result.failure && process.memoryUsage.rss() < maxMemoryBytes / 3;
  process.send({ result, isReusable });
}

if (isMainThread) {
  const memoryMonitor = new Worker(new URL(import.meta.url));
  process.on('message', (message) => {
    memoryMonitor.postMessage(message.maxMemoryBytes);
    void runTask(message);
  });
  process.on('disconnect', () => process.exit());
} else {
  // V8's heap limit ignores the buffers that streams inflate into, and parsing blocks the main
  // thread, so a second thread enforces the memory limit.
  let maxMemoryBytes = Infinity;
  const enforceLimit = () => {
    if (process.memoryUsage.rss() > maxMemoryBytes) process.kill(process.pid, 'SIGKILL');
  };
  parentPort.on('message', (value) => {
    maxMemoryBytes = value;
    enforceLimit();
  });
  setInterval(enforceLimit, MEMORY_POLL_INTERVAL_MS);
}
