import { type ReactNode, useEffect, useRef } from 'react';
import { drawPdfPage, loadRenderer, releaseCanvas, retainPdfDocument } from './pdfjs.web';
import type * as Native from './PdfPage';

/**
 * pdf.js draws no line thinner than a pixel, so small staves are too dark unless they are
 * oversampled.
 */
const MIN_PLAIN_PIXEL_WIDTH = 700;

export const preloadPdfRenderer: typeof Native.preloadPdfRenderer = () => {
  // After a failure, the first page tries again and reports its own error.
  loadRenderer().catch(() => undefined);
};

export function PdfPage({ uri, page, width, height, onError }: Native.PdfPageProps): ReactNode {
  const frameRef = useRef<HTMLDivElement>(null);
  const screenPixels = Math.round(width * window.devicePixelRatio);
  const pixelWidth = screenPixels < MIN_PLAIN_PIXEL_WIDTH ? screenPixels * 2 : screenPixels;

  useEffect(() => retainPdfDocument(uri), [uri]);

  useEffect(() => {
    const frame = frameRef.current;
    return () => releaseCanvas(frame?.querySelector('canvas'));
  }, [uri, page]);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    drawPdfPage({ uri, page, pixelWidth, signal }).then(
      (canvas) => {
        // The picture at the previous size stays in view until this moment.
        releaseCanvas(frameRef.current?.querySelector('canvas'));
        frameRef.current?.append(canvas);
      },
      () => {
        if (!signal.aborted) onError?.();
      },
    );
    return () => controller.abort();
  }, [uri, page, pixelWidth, onError]);

  return <div ref={frameRef} style={{ width, height, flexShrink: 0 }} aria-hidden />;
}
