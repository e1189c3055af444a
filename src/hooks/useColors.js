import { useColorScheme } from "react-native";
import { THEMES } from "../assets/theme/tokens";

/** The current theme's colours by token, for properties that take no class. */
export default function useColors() {
  return THEMES[useColorScheme() === "dark" ? "dark" : "light"];
}
