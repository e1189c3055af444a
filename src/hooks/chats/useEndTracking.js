import { useRef, useState } from "react";

// In viewport heights.
export const FOLLOW_THRESHOLD = 0.25;

/**
 * Tracks whether the list of `listRef` is scrolled away from its end, and keeps a list that is at
 * its end there when the keyboard shrinks it. `handleLayout` is for the list's parent view.
 */
export default function useEndTracking(listRef, { startsAtEnd }) {
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const isAtEnd = useRef(startsAtEnd);
  const previousHeight = useRef(0);

  function handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = endDistance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
    setIsAwayFromEnd(!isAtEnd.current);
  }

  function handleLayout(event) {
    const { height } = event.nativeEvent.layout;
    const hasShrunk = height < previousHeight.current;
    previousHeight.current = height;
    if (!hasShrunk || !isAtEnd.current) return;
    // FlashList's own scrollToEnd runs in a timer, which throws if the list has unmounted by then.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return { isAwayFromEnd, handleScroll, handleLayout };
}
