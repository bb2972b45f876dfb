import { useRef } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

/** Room for the error below the input. */
const BOTTOM_MARGIN = 40;

/** Scrolls the focused input into view when the keyboard shrinks its scroll view. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const previousHeightRef = useRef(0);

  function handleViewportLayout(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    const hasShrunk = viewportHeight < previousHeightRef.current;
    previousHeightRef.current = viewportHeight;

    const input = TextInput.State.currentlyFocusedInput() as View | null;
    if (!hasShrunk || !input || !contentRef.current) return;

    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetY = top + height + BOTTOM_MARGIN - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(offsetY, 0) });
    });
  }

  return { scrollViewRef, contentRef, handleViewportLayout };
}
