import PeopleSearchList from "../../components/people/PeopleSearchList";
import Screen from "../../components/Screen";
import useTranslation from "../../hooks/useTranslation";

export default function PeopleScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("people.directory")}>
      <PeopleSearchList onSelect={({ id }) => navigation.navigate("Person", { id })} />
    </Screen>
  );
}
