import type { ReactNode } from 'react';
import { Linking, StyleSheet, type TextStyle } from 'react-native';
import { useAction } from '../hooks/useAction';
import { Text } from './Text';

/** A web address without the punctuation that follows it. The group makes `split` keep each match. */
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)"'’”])/;

function TextLink({ url }: { url: string }): ReactNode {
  const { run } = useAction(() => Linking.openURL(url));
  return (
    <Text role="link" color="accent" style={styles.link} onPress={run}>
      {url}
    </Text>
  );
}

/** A user's text. It can be selected, and its web addresses open in the browser. */
export function LinkedText({ text, style }: { text: string; style?: TextStyle }): ReactNode {
  return (
    <Text selectable style={style}>
      {text
        .split(URL_PATTERN)
        .map((segment, index) =>
          index % 2 === 1 ? <TextLink key={index} url={segment} /> : segment,
        )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
