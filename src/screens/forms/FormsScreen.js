import Plus from "lucide-react-native/icons/plus";
import FilterChips from "../../components/FilterChips";
import FloatingButton from "../../components/FloatingButton";
import FormList from "../../components/forms/FormList";
import SentEntryList from "../../components/forms/SentEntryList";
import Screen from "../../components/Screen";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";

export default function FormsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const view = route.params?.view === "sent" ? "sent" : "forms";
  const views = [
    { value: "forms", label: t("forms.title") },
    { value: "sent", label: t("forms.myEntries") },
  ];
  return (
    <Screen title={t("forms.title")}>
      <FilterChips
        label={t("questions.view")}
        options={views}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
      {isEditor && view === "forms" && (
        <FloatingButton
          icon={Plus}
          label={t("forms.newForm")}
          onPress={() => navigation.navigate("FormEditor")}
        />
      )}
      {view === "sent" ? <SentEntryList /> : <FormList />}
    </Screen>
  );
}
