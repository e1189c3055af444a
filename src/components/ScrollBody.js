import { createContext, useCallback, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import FormScrollView from "./FormScrollView";

// Leaves room for a heading that stands above a field.
const TOP_CLEARANCE = 96;

/** Provides `scrollToView(view)` for a view inside the nearest ScrollBody. */
export const ScrollToViewContext = createContext(null);

/** Scrolls `children` in a padded column of reading width, 16 apart. */
export default function ScrollBody({ ref, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);
  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current.scrollTo({ y: Math.max(y - TOP_CLEARANCE, 0) }),
    );
  }, []);

  return (
    <FormScrollView ref={scrollRef} tabIndex={0} {...props}>
      <View ref={contentRef} className="w-full max-w-reading gap-4 self-center p-4 pb-8">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </FormScrollView>
  );
}
