import { createContext, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface ScrollTargets {
  scrollIntoView: (view: View | null) => void;
  /** Returns the function that unregisters `view`. */
  registerError: (view: View) => () => void;
  /** Keeps `view` visible while the keyboard opens and its text grows. Null releases it. */
  setFocusedField: (view: View | null) => void;
}

export const ScrollTargetContext = createContext<ScrollTargets | null>(null);

const SCROLL_MARGIN = 12;
/** Shows the control above an error message along with the message. */
const ERROR_TOP_MARGIN = 96;

interface ScrollBodyProps {
  /** Each increase scrolls to the first field error. */
  submitCount?: number;
  /** In a dialog, the body is only as tall as its content. */
  isInDialog?: boolean;
  children: ReactNode;
}

export function ScrollBody({ submitCount = 0, isInDialog, children }: ScrollBodyProps): ReactNode {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const errorViewsRef = useRef(new Set<View>());
  const focusedFieldRef = useRef<View | null>(null);

  const scrollIntoView = useCallback((view: View | null | undefined, topMargin = SCROLL_MARGIN) => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      // When the view is taller than the viewport its bottom wins, because the caret is there.
      const y = Math.max(
        Math.min(viewport.top, top - topMargin),
        top + height + SCROLL_MARGIN - viewport.height,
        0,
      );
      if (viewport.height > 0 && y !== viewport.top)
        scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const targets = useMemo<ScrollTargets>(
    () => ({
      scrollIntoView,
      registerError: (view) => {
        errorViewsRef.current.add(view);
        return () => errorViewsRef.current.delete(view);
      },
      setFocusedField: (view) => {
        focusedFieldRef.current = view;
        scrollIntoView(view);
      },
    }),
    [scrollIntoView],
  );

  useEffect(() => {
    if (submitCount === 0) return;
    const [firstErrorView] = errorViewsRef.current;
    const frame = requestAnimationFrame(() => scrollIntoView(firstErrorView, ERROR_TOP_MARGIN));
    return () => cancelAnimationFrame(frame);
  }, [scrollIntoView, submitCount]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // On iOS, a body that bounces although it fits would cancel a drag on the slider.
      alwaysBounceVertical={false}
      scrollEventThrottle={32}
      style={isInDialog ? tw`grow-0` : tw`flex-1`}
      contentContainerStyle={tw`grow`}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollIntoView(focusedFieldRef.current);
      }}
      onContentSizeChange={() => scrollIntoView(focusedFieldRef.current)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={tw.style('grow gap-3', isInDialog ? 'px-5 pb-3 pt-5' : 'px-4 pb-3')}
      >
        <ScrollTargetContext value={targets}>{children}</ScrollTargetContext>
      </View>
    </ScrollView>
  );
}
