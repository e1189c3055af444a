import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { Platform } from "react-native";

const Freezable = memo(
  function Freezable({ children }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * In browsers, ignores changes of `children` while another screen or tab covers this one. A list
 * measures its rows on each render, and each measurement lays a hidden screen out again. Phones keep
 * rendering, because the back gesture shows the covered screen.
 */
export default function FrozenWhileCovered({ children }) {
  const isFocused = useIsFocused();
  return <Freezable isFrozen={Platform.OS === "web" && !isFocused}>{children}</Freezable>;
}
