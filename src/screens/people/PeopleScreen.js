import { useTranslation } from "react-i18next";
import PeopleSearchList from "../../components/people/PeopleSearchList";
import Screen from "../../components/Screen";

export default function PeopleScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("people.directory")}>
      <PeopleSearchList onSelect={({ id }) => navigation.navigate("Person", { id })} />
    </Screen>
  );
}
