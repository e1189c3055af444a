import EventForm from "../../components/planner/EventForm";
import Screen from "../../components/Screen";
import useTranslation from "../../hooks/useTranslation";

export default function NewEventScreen() {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("planner.newEvent")}>
      <EventForm />
    </Screen>
  );
}
