import Pencil from "lucide-react-native/icons/pencil";
import { canManageEvent } from "../../../common/planner";
import IconButton from "../../components/IconButton";
import EventDetails from "../../components/planner/EventDetails";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function EventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { id } = route.params;
  const query = usePlannerItem("event", id);
  const canManage = query.isStored && canManageEvent(user, query.data);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t("planner.editEvent")}
      onPress={() => navigation.navigate("EditEvent", { id })}
    />
  );
  return (
    <Screen title={t("planner.event")} end={canManage && editButton}>
      <QueryState query={query}>
        {(event) => <EventDetails event={event} isStored={query.isStored} canManage={canManage} />}
      </QueryState>
    </Screen>
  );
}
