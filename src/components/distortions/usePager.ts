import { useRef, useState, type RefObject } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Pager {
  scrollRef: RefObject<ScrollView | null>;
  pageIndex: number;
  showPage(index: number): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Keeps the current page in view after `pageWidth` changes. */
  realignPage(): void;
}

/** Tracks the page of a horizontal `ScrollView` that a swipe or a button can change. */
export function usePager(pageCount: number, pageWidth: number): Pager {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);

  function scrollToPage(index: number, animated: boolean): void {
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return {
    scrollRef,
    pageIndex,
    showPage(index) {
      setPageIndex(index);
      scrollToPage(index, !isMotionReduced);
    },
    handleScroll({ nativeEvent }) {
      const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
      const isInRange = index >= 0 && index < pageCount;
      // The first events after `showPage` still report the previous page.
      if (!isInRange || index === scrolledIndexRef.current) return;
      scrolledIndexRef.current = index;
      setPageIndex(index);
    },
    realignPage: () => scrollToPage(pageIndex, false),
  };
}
