import { useNavigation } from "@react-navigation/native";
import AtSign from "lucide-react-native/icons/at-sign";
import { View } from "react-native";
import { formatPersonName } from "../../helpers/format";
import useTranslation from "../../hooks/useTranslation";
import Chip from "../Chip";
import SectionLabel from "../SectionLabel";

export default function TaggedPeople({ people }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (people.length === 0) return null;
  return (
    <View className="gap-1">
      <SectionLabel>{t("news.taggedPeople")}</SectionLabel>
      <View className="flex-row flex-wrap gap-x-2">
        {people.map((person) => (
          <Chip
            key={person.id}
            role="link"
            icon={AtSign}
            label={formatPersonName(person)}
            onPress={() => navigation.navigate("Person", { id: person.id })}
          />
        ))}
      </View>
    </View>
  );
}
