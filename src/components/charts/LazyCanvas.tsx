import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDevice } from '@/device/DeviceContext';

import { Text } from '../Text';
import { type Canvases, loadCanvases } from './loadCanvases';

interface LazyCanvasProps {
  style?: StyleProp<ViewStyle>;
  renderCanvas(canvases: Canvases, width: number): ReactNode;
}

/** A few frames, in which the screen's figures are painted. */
const MOUNT_DELAY_MS = 50;
/** Longer than a screen transition, during which the unfocused screen is still visible. */
const UNMOUNT_DELAY_MS = 1000;

/** Fills its parent with a canvas. That holds a GPU surface, so a hidden screen releases it. */
export function LazyCanvas({ style, renderCanvas }: LazyCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.canvas, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ErrorBoundary
          fallback={
            <Text variant="caption" align="center">
              This chart couldn’t be drawn
            </Text>
          }
        >
          <DeferredCanvas width={width} renderCanvas={renderCanvas} />
        </ErrorBoundary>
      )}
    </View>
  );
}

function DeferredCanvas({ width, renderCanvas }: LazyCanvasProps & { width: number }): ReactNode {
  const device = useDevice();
  const isFocused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  const [canvases, setCanvases] = useState<Canvases>();
  useEffect(() => {
    const showCanvas = (loaded: Canvases): void => startTransition(() => setCanvases(loaded));
    const timer = isFocused
      ? setTimeout(() => loadCanvases(device).then(showCanvas, showBoundary), MOUNT_DELAY_MS)
      : setTimeout(() => setCanvases(undefined), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, isFocused, showBoundary]);
  return canvases && renderCanvas(canvases, width);
}

const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
