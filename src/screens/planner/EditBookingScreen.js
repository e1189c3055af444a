import BookingForm from "../../components/planner/BookingForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import usePlannerItem from "../../hooks/planner/usePlannerItem";
import useTranslation from "../../hooks/useTranslation";

export default function EditBookingScreen({ route }) {
  const { t } = useTranslation();
  const query = usePlannerItem("booking", route.params.id);
  return (
    <Screen isPlain title={t("planner.editBooking")}>
      <QueryState query={query}>{(booking) => <BookingForm booking={booking} />}</QueryState>
    </Screen>
  );
}
