import { useNavigation } from "@react-navigation/native";
import { ENTITY_SCREENS } from "../constants/entityScreens";

/** Returns a function that opens `target`, at `source` if given; both are `{ type, id }`. */
export default function useOpenEntity() {
  const navigation = useNavigation();
  return function openEntity(target, source = target) {
    const params =
      source.id === target.id ? { id: target.id } : { id: target.id, sourceId: source.id };
    navigation.navigate(ENTITY_SCREENS[target.type], params);
  };
}
