import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

import { spacing } from './tokens';

/** Leaves the input's label in view. */
const INPUT_TOP_MARGIN = spacing.xxl;

/** The content of a dialog or sheet. The keyboard shrinks it, and iOS does not then scroll to the focused input. */
export function ModalScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - INPUT_TOP_MARGIN, 0) }),
      ),
    );
    return () => subscription.remove();
  }, []);
  return <ScrollView ref={scrollRef} innerViewRef={contentRef} keyboardShouldPersistTaps="handled" {...props} />;
}
