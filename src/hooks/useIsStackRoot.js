import { useNavigationState, useRoute } from "@react-navigation/native";

/** Whether the screen is the first of its stack. */
export default function useIsStackRoot() {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0].key === key);
}
