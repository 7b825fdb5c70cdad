import { Component, type ReactNode, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

/**
 * On web the chart library loads on demand, which can fail offline. That error must not unmount the
 * screen.
 */
class ChartErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Text variant="caption" color="secondary" isCentered>
        This chart needs a connection. Reload when you’re online.
      </Text>
    );
  }
}

interface ChartCanvasProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** Reserves a chart's space and measures its width, which the chart library needs in pixels. */
export function ChartCanvas({ height, children }: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={[styles.canvas, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ChartErrorBoundary>
        <Suspense>{width > 0 && children(width)}</Suspense>
      </ChartErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { justifyContent: 'center', overflow: 'hidden' } });
