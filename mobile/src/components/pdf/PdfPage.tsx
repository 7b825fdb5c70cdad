import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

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

/** Memoized, because Android reloads the file whenever a prop of `Pdf` changes. */
const PdfView = memo(function PdfView({
  uri,
  page,
  onError,
}: Omit<PdfPageProps, 'width' | 'height'>): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      page={page}
      singlePage
      spacing={0}
      trustAllCerts={false}
      enableTextSelection={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      renderActivityIndicator={() => <View />}
      onError={onError}
      style={styles.pdf}
    />
  );
});

/** One page of a PDF as a still picture. Its parent does any zooming and panning. */
export function PdfPage({ width, height, ...viewProps }: PdfPageProps): ReactNode {
  return (
    <View style={[styles.frame, { width, height }]} aria-hidden>
      <PdfView {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
