import { useTranslation } from "react-i18next";
import EventForm from "../../components/planner/EventForm";
import Screen from "../../components/Screen";

export default function NewEventScreen() {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("planner.newEvent")}>
      <EventForm />
    </Screen>
  );
}
