import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideWindow } from '../../hooks/useLayout';
import { radii, spacing } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { DragScrollView } from '../DragScrollView';
import { RoundButton } from '../RoundButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useModalBehavior } from './useModalBehavior';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the scrolling content, as a search field does. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, onClose, toolbar, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const panelRef = useRef<View>(null);
  useModalBehavior({ panelRef, onDismiss: onClose });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isWide && styles.centered, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable onPress={onClose} style={StyleSheet.absoluteFill} tabIndex={-1} aria-hidden />
      <View
        ref={panelRef}
        role="dialog"
        aria-label={title}
        aria-modal
        tabIndex={-1}
        style={[
          styles.panel,
          isWide ? styles.dialog : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <Row justify="space-between" style={styles.section}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <RoundButton icon="close" label="Close" surface="card" onPress={onClose} />
        </Row>
        {toolbar ? <Column style={styles.section}>{toolbar}</Column> : null}
        {/* Focusable, so that a keyboard can scroll content that holds no control. */}
        <DragScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <Column style={[styles.section, styles.content]}>{children}</Column>
        </DragScrollView>
        {footer ? (
          <Column gap="sm" style={styles.section}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Open while mounted: a bottom sheet on a phone and a dialog on a wide screen. It uses a portal,
 * because iOS cannot present a second native modal, picker or share sheet beside a native modal.
 */
export function Sheet(props: SheetProps): ReactNode {
  // A link or a notification can open another screen, which the portal would cover.
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  dialog: {
    width: 520,
    marginBottom: spacing.xl,
    paddingBottom: spacing.xl,
    borderRadius: radii.bar,
  },
  section: { paddingHorizontal: spacing.lg + spacing.xs },
  // The scroll view would clip the focus ring of the first and last field.
  content: { paddingVertical: 2 },
}));
