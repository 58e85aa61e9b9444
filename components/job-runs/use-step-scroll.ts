import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Room left above the task that is pointed at. */
const MARGIN = 80;

interface StepScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  /** For the task that is pointed at, if any. */
  pointerRef: RefObject<View | null>;
}

/** Whenever `place` changes, scrolls to the task that is pointed at, or else to the top. */
export function useStepScroll(place: unknown): StepScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const pointerRef = useRef<View>(null);
  useEffect(() => {
    const scrollTo = (y: number): void => scrollRef.current?.scrollTo({ y, animated: false });
    if (!pointerRef.current || !contentRef.current) scrollTo(0);
    else
      pointerRef.current.measureLayout(contentRef.current, (_, top) => scrollTo(Math.max(0, top - MARGIN)));
  }, [place]);
  return { scrollRef, contentRef, pointerRef };
}
