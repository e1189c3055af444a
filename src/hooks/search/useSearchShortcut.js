import { useNavigation } from "@react-navigation/native";
import useSearchKeys from "./useSearchKeys";

/** Opens Search in the current tab on Ctrl+K or Cmd+K. */
export default function useSearchShortcut() {
  const navigation = useNavigation();
  // `merge` keeps the query when Search is already open.
  useSearchKeys(() => navigation.navigate("Search", {}, { merge: true }));
}
