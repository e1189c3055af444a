import Pencil from "lucide-react-native/icons/pencil";
import { canManageBooking } from "../../../common/planner";
import IconButton from "../../components/IconButton";
import BookingDetails from "../../components/planner/BookingDetails";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function BookingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { id } = route.params;
  const query = usePlannerItem("booking", id);
  const canManage =
    query.isStored && query.data.state === "active" && canManageBooking(user, query.data);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t("planner.editBooking")}
      onPress={() => navigation.navigate("EditBooking", { id })}
    />
  );
  return (
    <Screen title={t("planner.booking")} end={canManage && editButton}>
      <QueryState query={query}>
        {(booking) => (
          <BookingDetails booking={booking} isStored={query.isStored} canManage={canManage} />
        )}
      </QueryState>
    </Screen>
  );
}
