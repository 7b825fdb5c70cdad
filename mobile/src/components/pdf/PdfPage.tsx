import { memo, type ReactNode, useReducer } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

/** Wide, because iOS limits a new fit to the range around the previous one. */
const MIN_SCALE = 0.01;
const MAX_SCALE = 100;

export interface PdfPageProps {
  /** A file on this device. */
  uri: string;
  /** From 1. */
  page: number;
  /** The page is drawn at this size. Take its proportions from the server. */
  width: number;
  height: number;
  /** Must keep its identity between renders. */
  onError?: () => void;
}

interface PdfViewProps extends Omit<PdfPageProps, 'width' | 'height'> {
  maxScale: number;
  onLoad: () => void;
}

/** Memoized, because Android reloads the file whenever a prop of `Pdf` changes. */
const PdfView = memo(function PdfView({
  uri,
  page,
  maxScale,
  onLoad,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      page={page}
      singlePage
      spacing={0}
      minScale={MIN_SCALE}
      maxScale={maxScale}
      trustAllCerts={false}
      enableTextSelection={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={onLoad}
      onError={onError}
      style={styles.pdf}
    />
  );
});

/** Fetches what `PdfPage` needs to work offline. A phone's renderer is part of the app. */
export const preloadPdfRenderer = (): void => undefined;

/** One page of a PDF as a still picture. Its parent does any zooming and panning. */
export function PdfPage({ width, height, ...viewProps }: PdfPageProps): ReactNode {
  // iOS fits the view once, and to the file's first page. A new `maxScale` makes it fit again.
  const [fitCount, requestFit] = useReducer((count: number) => count + 1, 0);
  const maxScale = Platform.OS === 'ios' ? MAX_SCALE + fitCount : MAX_SCALE;
  return (
    <View style={[styles.frame, { width, height }]} onLayout={requestFit} aria-hidden>
      <PdfView {...viewProps} maxScale={maxScale} onLoad={requestFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
