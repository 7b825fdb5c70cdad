import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { goBack } from '../../navigation/rootNavigationRef';
import { darkTheme, radii, spacing } from '../../theme/tokens';

export function PhotoScreen({ fileRef }: { fileRef: string }): ReactNode {
  const { top, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { paddingTop: top + spacing.lg, paddingLeft: left + spacing.lg }]}>
      {isFocused && <StatusBar style="light" />}
      <Picture
        source={fileRef}
        label="Photo"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.closeButton}>
        <RoundButton surface="hero" icon="close" label="Close photo" onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.backdrop },
  // Keeps the button visible over a light photo.
  closeButton: {
    alignSelf: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.scrim,
  },
});
