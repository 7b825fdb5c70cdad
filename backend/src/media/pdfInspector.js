// The entry of the child process that inspectPdf.ts forks. It is plain JavaScript, so that Node
// runs it without a loader; a bundle of the server ships it beside its own entry.
import { readFile } from 'node:fs/promises';
import { isMainThread, Worker, workerData } from 'node:worker_threads';

const MEMORY_POLL_INTERVAL_MS = 50;

async function inspectDocument(loadingTask, maxPageCount) {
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
  }
}

if (isMainThread) {
  const { path, maxPageCount, maxMemoryBytes } = JSON.parse(process.argv[2]);
  new Worker(new URL(import.meta.url), { workerData: { maxMemoryBytes } });

  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const content = await readFile(path);
  const loadingTask = getDocument({
    data: new Uint8Array(content.buffer, content.byteOffset, content.byteLength),
    isEvalSupported: false,
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  process.send(await inspectDocument(loadingTask, maxPageCount), () => process.exit());
} else {
  // V8's heap limit ignores the buffers that streams inflate into, and parsing blocks the main
  // thread, so a second thread enforces the memory limit.
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData.maxMemoryBytes) process.kill(process.pid, 'SIGKILL');
  }, MEMORY_POLL_INTERVAL_MS);
}
