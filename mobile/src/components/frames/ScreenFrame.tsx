import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { Backdrop } from '../Backdrop';
import { FrostedBar } from '../FrostedBar';
import { Column } from '../Stack';
import { SyncBanner } from '../SyncBanner';

export interface FrameProps {
  /** A `TitleBar` or `TabHeader`, and any tabs or search field that stay in view below it. */
  header: ReactNode;
  /** The main action, in a bar at the bottom. Not for tab screens. */
  footer?: ReactNode;
  /** Widens the centred column, for two panes or a table. */
  isWide?: boolean;
  /** Replaces the offline indicator's text. */
  offlineMessage?: string;
}

export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  const paddingHorizontal = useGutter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <FrostedBar style={[styles.footer, { paddingHorizontal, paddingBottom }]}>
      {children}
    </FrostedBar>
  );
}

/** Backdrop, safe areas, header, offline indicator and footer, around content that fills the rest. */
export function ScreenFrame({
  header,
  footer,
  isWide,
  offlineMessage,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useGutter(isWide);
  return (
    <Column gap="none" fills>
      <Backdrop />
      {/* Android draws edge to edge, so it needs the padding just as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column style={[styles.header, { paddingHorizontal, paddingTop: insets.top + spacing.lg }]}>
          {header}
          <SyncBanner offlineMessage={offlineMessage} />
        </Column>
        <Column gap="none" fills>
          {children}
        </Column>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
