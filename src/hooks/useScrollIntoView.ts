import { useRef, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

const BOTTOM_MARGIN_PX = 12;

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For a view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  targetRef: RefObject<View | null>;
  onScrollViewLayout: (event: LayoutChangeEvent) => void;
  onTargetLayout: () => void;
  onTargetFocusChange: (isFocused: boolean) => void;
}

/**
 * Keeps a focused view at the bottom edge of a scroll view that the keyboard shortens. The
 * platforms reveal only the caret, which leaves the rest of a field's card covered.
 */
export function useScrollIntoView(): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const isFocusedRef = useRef(false);

  function scrollToTarget(): void {
    if (!isFocusedRef.current || !contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + BOTTOM_MARGIN_PX - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }

  return {
    scrollViewRef,
    contentRef,
    targetRef,
    onScrollViewLayout: (event) => {
      viewportHeightRef.current = event.nativeEvent.layout.height;
      scrollToTarget();
    },
    onTargetLayout: scrollToTarget,
    onTargetFocusChange: (isFocused) => {
      isFocusedRef.current = isFocused;
      scrollToTarget();
    },
  };
}
