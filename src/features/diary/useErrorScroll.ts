import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { READING_NAMES, type DiaryFormInput } from '@/domain/diarySchema';

/** Focusing an invalid field reveals the field alone. This reveals the message below it too. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const readingsOffset = useRef(0);

  function measureReadings({ nativeEvent }: LayoutChangeEvent): void {
    readingsOffset.current = nativeEvent.layout.y;
  }

  // Not animated, because the focus change that follows would cancel the animation.
  function scrollToErrors(errors: FieldErrors<DiaryFormInput>): void {
    if (READING_NAMES.some((name) => errors[name])) {
      scrollRef.current?.scrollTo({ y: readingsOffset.current, animated: false });
    } else {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return { scrollRef, measureReadings, scrollToErrors };
}
