import { toDay } from "../../helpers/days";
import { formatSlot } from "../../helpers/planner/text";
import useBookingForm from "../../hooks/planner/useBookingForm";
import useFormPeriod from "../../hooks/planner/useFormPeriod";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import FormField from "../FormField";
import Notice from "../Notice";
import BusyTimes from "./BusyTimes";
import FormLayout from "./FormLayout";
import PeriodFields from "./PeriodFields";
import ResourceField from "./ResourceField";

export default function BookingForm({ booking, initialResourceId }) {
  const { t } = useTranslation();
  const { form, resource, nextFreeSlot, submitForm } = useBookingForm(booking, initialResourceId);
  const { period, changePeriod } = useFormPeriod(form);
  const conflictNotice = nextFreeSlot && (
    <Notice tone="danger" message={t("errors.booking_conflict")}>
      <Button
        isCompact
        variant="neutral"
        label={t("planner.useNextFreeSlot", {
          slot: formatSlot(nextFreeSlot, toDay(period.start)),
        })}
        onPress={() => changePeriod(nextFreeSlot)}
      />
    </Notice>
  );
  return (
    <FormLayout
      form={form}
      notice={conflictNotice}
      submitLabel={booking ? t("common.save") : t("planner.book")}
      onSubmit={submitForm}
    >
      <FormField form={form} name="title" label={t("common.title")} />
      <FormField form={form} name="resourceId" component={ResourceField} resource={resource} />
      <PeriodFields form={form} />
      {resource && <BusyTimes resourceId={resource.id} period={period} bookingId={booking?.id} />}
      <FormField
        multiline
        form={form}
        name="description"
        label={t("common.description")}
        hint={t("planner.bookingVisibility")}
      />
    </FormLayout>
  );
}
