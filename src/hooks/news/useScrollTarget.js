import { useRef } from "react";

// A body's height settles in several steps, as its web view and pictures load.
const FOLLOW_DURATION_MS = 1500;
const TOP_MARGIN = 16;

/**
 * Scrolls the ScrollView that gets `scrollProps` to the view that gets `targetRef`, once that has
 * mounted. `contentRef` is for the ScrollView's only child. `scrollToEndOnResize` makes the next
 * change of the content scroll to its end instead.
 */
export default function useScrollTarget() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const followDeadline = useRef(null);
  const shouldScrollToEnd = useRef(false);

  function handleContentSizeChange() {
    if (shouldScrollToEnd.current) {
      shouldScrollToEnd.current = false;
      scrollRef.current?.scrollToEnd();
      return;
    }
    if (!targetRef.current) return;
    followDeadline.current ??= Date.now() + FOLLOW_DURATION_MS;
    if (Date.now() > followDeadline.current) return;
    targetRef.current.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current?.scrollTo({ y: y - TOP_MARGIN, animated: false }),
    );
  }

  return {
    contentRef,
    targetRef,
    scrollProps: {
      ref: scrollRef,
      onContentSizeChange: handleContentSizeChange,
    },
    scrollToEndOnResize() {
      shouldScrollToEnd.current = true;
    },
  };
}
