import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { useInkStatus } from '../../../services/ink';
import { useIsOnline } from '../../../stores/connection';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';

export function SaveStatus(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  switch (useInkStatus()) {
    case 'saved':
      return <Badge tone="positive" icon="checkmark" label="Saved" />;
    case 'unsent':
      return isOnline ? (
        <Badge icon="sync-outline" label="Saving" />
      ) : (
        <Badge icon="cloud-offline-outline" label="On device" />
      );
    case 'storageFull':
      return <Badge tone="negative" icon="alert-circle-outline" label="Device full" />;
    case 'refused':
      return (
        <Touchable onPress={() => navigation.navigate('NotSaved')} style={styles.target}>
          <Badge tone="negative" icon="alert-circle-outline" label="Not saved" />
        </Touchable>
      );
  }
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
