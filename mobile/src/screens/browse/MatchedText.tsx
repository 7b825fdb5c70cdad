import { markMatches } from '@ripieno/core/rules/searchMatches';
import { splitSearchWords } from '@ripieno/core/rules/searchText';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { fontFamilies } from '../../theme/fonts';
import { defineStyles } from '../../theme/useTheme';

/** `text` with the words that match `query` in bold. It goes inside a `Text`. */
export function MatchedText({ text, query }: { text: string; query: string }): ReactNode {
  const styles = useStyles();
  return markMatches(text, splitSearchWords(query)).map((run, index) =>
    run.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}

const useStyles = defineStyles(({ colors }) => ({
  match: { fontFamily: fontFamilies.semibold, color: colors.text },
}));
