import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useBottomClearance, useGutter } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { DragScrollView } from '../DragScrollView';
import { type FrameProps, ScreenFrame } from './ScreenFrame';

export interface ScrollFrameProps extends FrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** A new value scrolls back to the top. A screen with tabs passes the selected tab. */
  contentKey?: string;
  children: ReactNode;
}

/** A scrolling, centred column with a gap between its children. */
export function ScrollFrame({
  onRefresh,
  contentKey,
  children,
  ...frameProps
}: ScrollFrameProps): ReactNode {
  const refresh = useAction(onRefresh);
  const contentStyle = {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: useGutter(frameProps.isWide),
    paddingBottom: useBottomClearance(),
  };
  return (
    <ScreenFrame {...frameProps}>
      {/* Focusable, so that a keyboard can scroll content that holds no control. */}
      <DragScrollView
        key={contentKey}
        tabIndex={0}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />
        }
      >
        {children}
      </DragScrollView>
    </ScreenFrame>
  );
}
