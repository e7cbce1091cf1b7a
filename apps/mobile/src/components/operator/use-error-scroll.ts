import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` of a direct child of the scrolling content. */
  trackField: (fieldName: string) => (event: LayoutChangeEvent) => void;
  scrollToFirstError: (fieldNames: string[]) => void;
}

/** For long forms: react-hook-form only focuses an invalid input, which may already have focus. */
export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByField = useRef(new Map<string, number>());
  return {
    scrollRef,
    trackField: (fieldName) => (event) => {
      offsetsByField.current.set(fieldName, event.nativeEvent.layout.y);
    },
    scrollToFirstError(fieldNames) {
      const offsets = fieldNames.flatMap((name) => offsetsByField.current.get(name) ?? []);
      if (offsets.length === 0) return;
      // Focusing the invalid input would interrupt an animation.
      scrollRef.current?.scrollTo({ y: Math.min(...offsets), animated: false });
    },
  };
}
