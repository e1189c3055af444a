import { useWindowDimensions } from "react-native";

const RAIL_MIN_WIDTH = 768;
const WIDE_MIN_WIDTH = 1024;

/** `hasRail`: the tabs are a side rail. `isWide`: list and detail fit side by side. */
export default function useLayout() {
  const { width } = useWindowDimensions();
  return { hasRail: width >= RAIL_MIN_WIDTH, isWide: width >= WIDE_MIN_WIDTH };
}
