import BookingForm from "../../components/planner/BookingForm";
import Screen from "../../components/Screen";
import useTranslation from "../../hooks/useTranslation";

export default function NewBookingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("planner.newBooking")}>
      <BookingForm initialResourceId={route.params?.resourceId} />
    </Screen>
  );
}
