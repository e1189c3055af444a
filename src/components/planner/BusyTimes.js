import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import { hasOverlap } from "../../../common/plannerPeriods";
import { START_BORDER } from "../../constants/borders";
import { getMinuteOfDay, MINUTES_PER_DAY } from "../../helpers/days";
import { formatDate } from "../../helpers/format";
import { formatHourLabel, formatSlot } from "../../helpers/planner/text";
import useBusyTimes from "../../hooks/planner/useBusyTimes";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Spinner from "../Spinner";
import StatusPill from "../StatusPill";
import GridText from "./GridText";
import LoadNotice from "./LoadNotice";

const SCALE_HOURS = [0, 6, 12, 18];

function TimelineSegment({ period, day, className }) {
  const start = getMinuteOfDay(period.start, day) / MINUTES_PER_DAY;
  const end = getMinuteOfDay(period.end, day) / MINUTES_PER_DAY;
  if (end <= start) return null;
  return (
    <View
      className={`absolute rounded-sm ${className}`}
      style={{ start: `${start * 100}%`, width: `${(end - start) * 100}%` }}
    />
  );
}

/** The 24 hours of `day`, with `bookings` filled and the chosen `period` outlined. */
function Timeline({ day, bookings, period }) {
  return (
    <View aria-hidden className="gap-1">
      <View className="h-7 rounded-md bg-field">
        {bookings.map((booking) => (
          <TimelineSegment
            key={booking.id}
            period={booking}
            day={day}
            className={
              hasOverlap(booking, period) ? "inset-y-1.5 bg-danger" : "inset-y-1.5 bg-outline"
            }
          />
        ))}
        <TimelineSegment period={period} day={day} className="inset-y-0 border-2 border-content" />
      </View>
      <View className="flex-row">
        {SCALE_HOURS.map((hour) => (
          <View key={hour} className="flex-1 border-border ps-1" style={START_BORDER}>
            <GridText tone="muted">{formatHourLabel(hour)}</GridText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** When the resource is taken around `period`, apart from the booking that is being edited. */
export default function BusyTimes({ resourceId, period, bookingId }) {
  const { t } = useTranslation();
  const { firstDay, lastDay, bookings, loadState, retryLoad } = useBusyTimes({
    resourceId,
    period,
    bookingId,
  });
  const dates = [...new Set([firstDay, lastDay])]
    .map((day) => formatDate(day, "dayMonth"))
    .join(" – ");
  return (
    <View className="gap-2 rounded-2xl border border-border p-3">
      <AppText variant="label">{t("planner.busyTimes", { dates })}</AppText>
      <Timeline day={firstDay} bookings={bookings} period={period} />
      <View className="min-h-6 flex-row flex-wrap gap-1.5">
        {bookings.map((booking) => (
          <StatusPill
            key={booking.id}
            label={formatSlot(booking, firstDay)}
            {...(hasOverlap(booking, period) && { tone: "danger", icon: CircleAlert })}
          />
        ))}
        {loadState === "loading" && <Spinner />}
        {loadState === "complete" && bookings.length === 0 && (
          <StatusPill tone="success" label={t("planner.noBusyTimes")} />
        )}
      </View>
      <LoadNotice loadState={loadState} onRetry={retryLoad} />
    </View>
  );
}
