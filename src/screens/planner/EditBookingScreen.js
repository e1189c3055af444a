import { canManageBooking } from "../../../common/planner";
import ForbiddenState from "../../components/ForbiddenState";
import BookingForm from "../../components/planner/BookingForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function EditBookingScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = usePlannerItem("booking", route.params.id);
  const isForbidden = query.isStored && !canManageBooking(user, query.data);
  return (
    <Screen isPlain title={t("planner.editBooking")}>
      <QueryState query={query}>
        {(booking) => (isForbidden ? <ForbiddenState /> : <BookingForm booking={booking} />)}
      </QueryState>
    </Screen>
  );
}
