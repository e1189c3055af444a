import { useTranslation } from "react-i18next";
import BookingForm from "../../components/planner/BookingForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import usePlannerItem from "../../hooks/planner/usePlannerItem";

export default function EditBookingScreen({ route }) {
  const { t } = useTranslation();
  const query = usePlannerItem("booking", route.params.id);
  return (
    <Screen isPlain title={t("planner.editBooking")}>
      <QueryState query={query}>{(booking) => <BookingForm booking={booking} />}</QueryState>
    </Screen>
  );
}
