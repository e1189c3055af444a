import DoorOpen from "lucide-react-native/icons/door-open";
import { createBookingCancelWrite } from "../../hooks/planner/writes";
import useTranslation from "../../hooks/useTranslation";
import { submitAction } from "../../libs/outbox/submitAction";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Panel from "../Panel";
import ScrollBody from "../ScrollBody";
import StatusPill from "../StatusPill";
import UserText from "../UserText";
import {
  CalendarFileButton,
  DetailRow,
  OwnerRow,
  PeriodRow,
  QueuedWritePanel,
} from "./ItemDetails";

export default function BookingDetails({ booking, isStored, canManage }) {
  const { t } = useTranslation();
  const { name, capacity } = booking.resource;
  const isCancelled = booking.state === "cancelled";

  async function confirmCancellation() {
    const question = {
      title: t("planner.cancelBookingTitle"),
      message: t("planner.cancelBookingMessage", { name }),
      confirmLabel: t("planner.confirmCancellation"),
      isDestructive: true,
    };
    await submitAction(createBookingCancelWrite(booking), t("planner.bookingCancelled"), question);
  }

  return (
    <ScrollBody>
      <QueuedWritePanel write={booking.write} />
      <Panel>
        {isCancelled && <StatusPill tone="danger" label={t("planner.bookingCancelled")} />}
        <UserText selectable role="heading" aria-level={2} variant="title" text={booking.title} />
        <PeriodRow item={booking} />
        <DetailRow
          icon={DoorOpen}
          label={name}
          hint={capacity && t("planner.capacity", { capacity })}
        />
        <OwnerRow person={booking.user} hint={t("planner.bookingOwner")} />
      </Panel>
      {Boolean(booking.description) && (
        <Panel>
          <UserText selectable text={booking.description} />
        </Panel>
      )}
      <ButtonRow>
        {isStored && !isCancelled && <CalendarFileButton item={booking} />}
        {canManage && (
          <Button
            variant="danger"
            label={t("planner.cancelBooking")}
            onPress={confirmCancellation}
          />
        )}
      </ButtonRow>
    </ScrollBody>
  );
}
