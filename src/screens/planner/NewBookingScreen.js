import { useTranslation } from "react-i18next";
import BookingForm from "../../components/planner/BookingForm";
import Screen from "../../components/Screen";

export default function NewBookingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("planner.newBooking")}>
      <BookingForm initialResourceId={route.params?.resourceId} />
    </Screen>
  );
}
