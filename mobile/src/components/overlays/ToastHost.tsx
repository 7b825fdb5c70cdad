import type { ReactNode } from 'react';
import { View } from 'react-native';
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
      <View style={{ width: '100%', paddingHorizontal }}>
        <Banner {...props} tone="onSolid" />
      </View>
    );
  return (
    <Toast
      type="banner"
      config={{ banner: renderBanner }}
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}
