import { useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for the error message below the focused input. */
const FOCUSED_INPUT_MARGIN = 36;

/** A `ScrollView` that scrolls the focused input back into view when the keyboard shrinks it. */
export function KeyboardScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput() {
    if (!Keyboard.isVisible()) return;
    scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_inputX, inputTop, _inputWidth, inputHeight) => {
          const overlap = inputTop + inputHeight + FOCUSED_INPUT_MARGIN - (top + height);
          if (overlap > 0)
            scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + overlap });
        },
      );
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
