import { type ComponentType, Fragment, type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { motion } from '@/themes/tokens';

import { ErrorState } from '../feedback/ErrorState';
import {
  clearOverlays,
  closeOverlay,
  findTopOverlay,
  type Overlay,
  removeOverlay,
  useOverlayStore,
} from './overlayStore';
import { Sheet } from './Sheet';
import { SheetContext, SheetStateContext } from './SheetContext';

interface OverlayHostProps {
  /** Wraps each overlay, to hold it back until what it needs is ready. */
  Gate?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/**
 * Renders sheets and dialogs above `children`, and discards them when it unmounts. They are plain
 * views, because a native modal would draw above the lock screen.
 */
export function OverlayHost({ Gate = Fragment, children }: OverlayHostProps): ReactNode {
  const { overlays } = useOverlayStore();
  const topOverlay = findTopOverlay(overlays);
  useEffect(() => clearOverlays, []);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === topOverlay}>
          <Gate>{overlay.element}</Gate>
        </OverlayLayer>
      ))}
    </View>
  );
}

interface OverlayLayerProps {
  overlay: Overlay;
  isTop: boolean;
  children: ReactNode;
}

function OverlayLayer({ overlay, isTop, children }: OverlayLayerProps): ReactNode {
  const { id, isClosing } = overlay;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => removeOverlay(id), motion.sheetDurationMs);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  return (
    <View aria-hidden={!isTop} collapsable={false} style={StyleSheet.absoluteFill}>
      <SheetContext value={{ close: () => closeOverlay(id) }}>
        <SheetStateContext value={{ isTop, isClosing }}>
          <ErrorBoundary FallbackComponent={FailedSheet}>{children}</ErrorBoundary>
        </SheetStateContext>
      </SheetContext>
      {/* Absorbs the second tap of a double tap. */}
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function FailedSheet({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Sheet title="Sorry">
      <ErrorState onRetry={resetErrorBoundary} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
