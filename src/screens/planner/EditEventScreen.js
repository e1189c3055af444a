import EventForm from "../../components/planner/EventForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function EditEventScreen({ route }) {
  const { t } = useTranslation();
  const query = usePlannerItem("event", route.params.id);
  return (
    <Screen isPlain title={t("planner.editEvent")}>
      <QueryState query={query}>{(event) => <EventForm event={event} />}</QueryState>
    </Screen>
  );
}
