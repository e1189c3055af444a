import DoorOpen from "lucide-react-native/icons/door-open";
import { useTranslation } from "react-i18next";
import { cancelBooking } from "../../hooks/planner/writes";
import { confirmAction } from "../../libs/confirmation";
import { showErrorToast, showWriteToast } from "../../libs/toast";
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
    const isConfirmed = await confirmAction({
      title: t("planner.cancelBookingTitle"),
      message: t("planner.cancelBookingMessage", { name }),
      confirmLabel: t("planner.confirmCancellation"),
      isDestructive: true,
    });
    if (isConfirmed) showWriteToast(await cancelBooking(booking), t("planner.bookingCancelled"));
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
            onPress={() => confirmCancellation().catch(showErrorToast)}
          />
        )}
      </ButtonRow>
    </ScrollBody>
  );
}
