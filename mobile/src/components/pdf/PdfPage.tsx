import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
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

/** The native props of `Pdf` never change, because both platforms would reload the file. */
const PdfView = memo(function PdfView({
  uri,
  page,
  onError,
}: Omit<PdfPageProps, 'width' | 'height'>): ReactNode {
  // iOS fits a new view to the file's first page, and a resized view to the page that it shows.
  const [needsResize, setNeedsResize] = useState(Platform.OS === 'ios');
  return (
    <View testID="pdf-frame" style={[styles.fill, needsResize && styles.beforeResize]}>
      <Pdf
        source={{ uri }}
        page={page}
        singlePage
        spacing={0}
        minScale={MIN_SCALE}
        maxScale={MAX_SCALE}
        trustAllCerts={false}
        enableTextSelection={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={() => setNeedsResize(false)}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
});

/** Fetches what `PdfPage` needs to work offline. A phone's renderer is part of the app. */
export const preloadPdfRenderer = (): void => undefined;

/** One page of a PDF as a still picture. Its parent does any zooming and panning. */
export function PdfPage({ width, height, ...viewProps }: PdfPageProps): ReactNode {
  // Android reloads a single-page view at page 1 when it is attached again. So the view is unmounted
  // under another screen, and its parent is not flattened, which could move it to another parent.
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, { width, height }]} collapsable={false} aria-hidden>
      {isFocused && <PdfView key={`${viewProps.uri}/${viewProps.page}`} {...viewProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  fill: { flex: 1 },
  beforeResize: { paddingBottom: 1 },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
