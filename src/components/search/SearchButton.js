import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";

export default function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label={t("search.title")}
      onPress={() => navigation.navigate("Search")}
    />
  );
}
