import { canManageEvent } from "../../../common/planner";
import ForbiddenState from "../../components/ForbiddenState";
import EventForm from "../../components/planner/EventForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function EditEventScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = usePlannerItem("event", route.params.id);
  const isForbidden = query.isStored && !canManageEvent(user, query.data);
  return (
    <Screen isPlain title={t("planner.editEvent")}>
      <QueryState query={query}>
        {(event) => (isForbidden ? <ForbiddenState /> : <EventForm event={event} />)}
      </QueryState>
    </Screen>
  );
}
