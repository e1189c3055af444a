import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { formatPersonName, joinDetails } from "../../helpers/format";
import { isFullDayItem } from "../../helpers/planner/items";
import { formatDayRange, formatDuration, formatTimeRange } from "../../helpers/planner/text";
import useCalendarFile from "../../hooks/planner/useCalendarFile";
import useOpenEntity from "../../hooks/useOpenEntity";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../Avatar";
import Button from "../Button";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import WriteStatus from "../outbox/WriteStatus";
import Panel from "../Panel";
import Touchable from "../Touchable";

// The parts that the details of events and bookings share.

export function DetailRow({ icon, label, hint }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} />
      <LabelWithHint label={label} hint={hint} />
    </View>
  );
}

export function PeriodRow({ item }) {
  const hint = joinDetails(formatTimeRange(item), !isFullDayItem(item) && formatDuration(item));
  return <DetailRow icon={Clock} label={formatDayRange(item)} hint={hint} />;
}

export function OwnerRow({ person, hint }) {
  const openEntity = useOpenEntity();
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-3 rounded-xl"
      onPress={() => openEntity({ type: "user", id: person.id })}
    >
      <Avatar person={person} />
      <LabelWithHint label={formatPersonName(person)} hint={hint} />
    </Touchable>
  );
}

export function QueuedWritePanel({ write }) {
  const { t } = useTranslation();
  if (!write) return null;
  return (
    <Panel>
      {write.state === "pending" && (
        <View className="flex-row">
          <LabelWithHint label={t("planner.unconfirmed")} hint={t("outbox.queued")} />
        </View>
      )}
      <WriteStatus write={write} canDiscardPending />
    </Panel>
  );
}

export function CalendarFileButton({ item }) {
  const { t } = useTranslation();
  const download = useCalendarFile(item);
  return (
    <Button
      variant="neutral"
      icon={CalendarPlus}
      label={t("planner.addToCalendar")}
      isBusy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
