import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, motion, radius, size, spacing } from '@/themes/tokens';

import { Scrim } from './Scrim';
import { useSheetState } from './SheetContext';
import { useBackButton } from './useBackButton';
import { useCloseRequest } from './useCloseRequest';

const ANIMATION = { duration: motion.sheetDurationMs, easing: Easing.out(Easing.cubic) };
// Above the touch slop of a scroll view or picker wheel, so that those take a drag first.
const DRAG_THRESHOLD = spacing.xl;
const HORIZONTAL_DRAG_LIMITS: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];

export interface SheetFrameProps {
  title: string;
  /** Makes a swipe, the scrim and Back ask before closing. */
  hasUnsavedInput?: boolean;
  /** Keeps the sheet at its greatest height, so that it holds still while a search filters it. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. The shell shrinks the app above the keyboard, and the
 * sheet follows its container, so its inputs are plain `TextInput`s.
 */
export function SheetFrame({
  title,
  hasUnsavedInput,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const sheetRef = useRef<BottomSheet>(null);
  const { isTop, isClosing } = useSheetState();
  const requestClose = useCloseRequest(hasUnsavedInput);

  useBackButton(isTop, requestClose);
  // A ref, so that closing does not change the props of `BottomSheet`.
  const isClosingRef = useRef(false);
  useEffect(() => {
    isClosingRef.current = isClosing;
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  function handleAnimate(_fromIndex: number, toIndex: number): void {
    const isSwipedAway = toIndex === -1 && !isClosingRef.current;
    if (!isSwipedAway) return;
    if (hasUnsavedInput) sheetRef.current?.expand();
    void requestClose();
  }

  const maxHeight = containerHeight - Math.max(insets.top + spacing.sm, spacing.gutter);
  // An open keyboard covers the home indicator, whose inset is then wasted space.
  const keyboardHeight = Math.max(windowHeight - containerHeight, 0);
  const paddingBottom = Math.max(insets.bottom - keyboardHeight, spacing.md);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTop}
      onAccessibilityEscape={requestClose}
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Scrim onPress={requestClose} />
      <BottomSheet
        ref={sheetRef}
        // By default the library merges the whole content into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        overDragResistanceFactor={0}
        activeOffsetY={DRAG_THRESHOLD}
        failOffsetX={HORIZONTAL_DRAG_LIMITS}
        onAnimate={handleAnimate}
      >
        <BottomSheetView>
          <View style={{ maxHeight, height: isFullHeight ? maxHeight : undefined, paddingBottom }}>
            <View style={styles.grabber} />
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopWidth: borderWidth.container,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  grabber: {
    alignSelf: 'center',
    width: size.grabberWidth,
    height: size.stripe,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.strongOutline,
  },
}));
