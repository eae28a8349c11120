import { createContext, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type ScrollViewProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/themes/tokens';

/** Scrolls `field` into view, and keeps it there while the viewport resizes. Returns a cleanup. */
type RevealField = (field: View) => () => void;

export const RevealFieldContext = createContext<RevealField | null>(null);

export interface FormScrollHandle {
  scrollToTop(): void;
}

interface FormScrollViewProps extends Pick<ScrollViewProps, 'alwaysBounceVertical' | 'children'> {
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<FormScrollHandle>;
}

/** A scroll view that keeps the focused or invalid field visible when the keyboard shrinks it. */
export function FormScrollView({
  contentStyle,
  children,
  ref,
  ...props
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }) }));

  function scrollToRevealedField(): void {
    if (!contentRef.current) return;
    revealedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.md - viewport.height;
      const maxOffset = Math.max(top - spacing.xs, 0);
      const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }

  const revealField: RevealField = (field) => {
    revealedFieldRef.current = field;
    scrollToRevealedField();
    return () => {
      if (revealedFieldRef.current === field) revealedFieldRef.current = null;
    };
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToRevealedField();
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}
