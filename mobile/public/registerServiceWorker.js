// pdf.js fetches these only when it first draws a scan, which may happen offline.
const SCAN_DECODER_URLS = ['/pdfjs/wasm/jbig2.wasm', '/pdfjs/wasm/openjpeg.wasm'];

/** On a first visit, the PDF renderer may load before the worker sees the page's requests. */
function listUrlsToCache({ name: url }) {
  if (url.includes('/pdf.worker')) return [url, ...SCAN_DECODER_URLS];
  return url.includes('/_expo/') ? [url] : [];
}

// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  // After `load`, the worker fills its cache from the browser's instead of downloading files again.
  await new Promise((resolve) => window.addEventListener('load', resolve));
  await document.fonts.ready;
  await navigator.serviceWorker.register('/serviceWorker.js');
  const { active } = await navigator.serviceWorker.ready;

  new PerformanceObserver((entries) => {
    const urlsToCache = entries.getEntries().flatMap(listUrlsToCache);
    if (urlsToCache.length > 0)
      active.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}
