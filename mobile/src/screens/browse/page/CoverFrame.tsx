import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../../components/Backdrop';
import { FooterBar } from '../../../components/frames/ScreenFrame';
import { RoundButton } from '../../../components/RoundButton';
import { Column, Row } from '../../../components/Stack';
import { SyncBanner } from '../../../components/SyncBanner';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useBottomClearance, useGutter } from '../../../hooks/useLayout';
import { goBack } from '../../../navigation/rootNavigationRef';
import { gradients, MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';

const BAR_HEIGHT = spacing.lg + MIN_TARGET_SIZE + spacing.sm;

interface CoverFrameProps {
  /** Appears in the top bar once the cover scrolls under it. */
  title: string;
  /** Round buttons at the right of the top bar. */
  actions: ReactNode;
  /** `style` makes a `HeroCard` reach the screen's edges and clear the top bar. */
  renderCover: (style: ViewStyle) => ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A wide scrolling screen whose cover starts behind the status bar. */
export function CoverFrame({
  title,
  actions,
  renderCover,
  footer,
  onRefresh,
  children,
}: CoverFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useGutter(true);
  const paddingBottom = useBottomClearance();
  const isFocused = useIsFocused();
  const refresh = useAction(onRefresh);
  const [isScrolled, setScrolled] = useState(false);
  return (
    <Column gap="none" fills>
      <Backdrop />
      {isFocused && <StatusBar style="light" />}
      <Row
        style={[
          styles.bar,
          isScrolled && styles.solidBar,
          { paddingHorizontal, paddingTop: insets.top + spacing.lg },
        ]}
      >
        <RoundButton icon="chevron-back" label="Back" surface="hero" onPress={goBack} />
        <Text variant="name" color="onSolid" numberOfLines={1} style={styles.title} aria-hidden>
          {isScrolled ? title : ''}
        </Text>
        {actions}
      </Row>
      <ScrollView
        onScroll={({ nativeEvent }) => {
          // A browser reports an offset of 0 for a screen that is hidden while it scrolls.
          if (isFocused) setScrolled(nativeEvent.contentOffset.y > spacing.xl);
        }}
        scrollEventThrottle={32}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            progressViewOffset={insets.top}
          />
        }
      >
        {renderCover({
          paddingHorizontal,
          paddingTop: insets.top + BAR_HEIGHT + spacing.xs,
          borderTopLeftRadius: 0,
          borderTopRightRadius: 0,
        })}
        <Column style={{ paddingHorizontal, paddingTop: spacing.md, paddingBottom }}>
          <SyncBanner />
          {children}
        </Column>
      </ScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, paddingBottom: spacing.sm },
  solidBar: { backgroundColor: gradients.hero[0] },
  title: { flex: 1 },
});
