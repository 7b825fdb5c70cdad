import { A4_SIZE, type PageSize } from '@ripieno/core/contracts/scores';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { PdfPage } from '../../components/pdf/PdfPage';
import { lightTheme, radii } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

const PREVIEW_ASPECT_RATIO = 2;

interface PdfPreviewProps {
  /** Undefined while the file loads. */
  uri: string | undefined;
  /** Unknown until the server has measured the file. */
  pageSize?: PageSize;
}

/** The top of the first page, where a part prints its title and instrument. */
export function PdfPreview({ uri, pageSize = A4_SIZE }: PdfPreviewProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [hasFailed, setFailed] = useState(false);
  const handleError = useCallback(() => setFailed(true), []);
  if (hasFailed) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Top of the first page"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {uri !== undefined && width > 0 && (
        <PdfPage
          uri={uri}
          page={1}
          width={width}
          height={(width * pageSize.height) / pageSize.width}
          onError={handleError}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: lightTheme.colors.surface,
  },
}));
