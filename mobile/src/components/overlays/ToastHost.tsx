import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useGutter } from '../../hooks/useLayout';
import { Banner, type BannerProps } from '../Banner';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const paddingHorizontal = useGutter();
  const { bottom } = useSafeAreaInsets();
  const renderBanner = ({ props, isVisible }: ToastConfigParams<BannerProps>): ReactNode =>
    isVisible && (
      <View
        style={[styles.toast, !props.action && styles.transparentToTouch, { paddingHorizontal }]}
      >
        <Banner {...props} tone="onSolid" />
      </View>
    );
  return (
    <View style={[styles.area, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Toast type="banner" config={{ banner: renderBanner }} position="bottom" bottomOffset={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the sliding toast, which would otherwise cross the bar below and take a tap meant for it.
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%' },
  // A toast without an action must not block the row or sheet underneath.
  transparentToTouch: { pointerEvents: 'none' },
});
