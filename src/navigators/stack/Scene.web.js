import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import useHasBeenTrue from "../../hooks/useHasBeenTrue";

// Under any other presentation a covered screen gets `display: none`. Its virtualised lists then
// measure every row as 0 high and lose their scroll offset.
export const SCENE_OPTIONS = { headerShown: false, presentation: "transparentModal" };

function hasVisibleFocus() {
  const { activeElement, body } = document;
  return activeElement !== body && !activeElement.closest(".hidden-scene");
}

/**
 * Hides a covered screen or an inactive tab, which also takes it out of the tab order. When the
 * screen shows, the keyboard focus moves into it, to the control that had it last.
 */
export default function Scene({ children }) {
  const isFocused = useIsFocused();
  const sceneRef = useRef(null);
  const lastFocusedElement = useRef(null);
  // A deep link puts its parent screens below it. They render once Back reaches them.
  const hasBeenFocused = useHasBeenTrue(isFocused);

  useEffect(() => {
    if (!isFocused) return;
    for (const element of [lastFocusedElement.current, sceneRef.current]) {
      if (!hasVisibleFocus()) element?.focus({ preventScroll: true });
    }
  }, [isFocused]);

  return (
    <View
      ref={sceneRef}
      tabIndex={-1}
      className={joinClasses("scene flex-1 bg-background", !isFocused && "hidden-scene")}
      onFocus={(event) => (lastFocusedElement.current = event.target)}
    >
      {hasBeenFocused && children}
    </View>
  );
}
