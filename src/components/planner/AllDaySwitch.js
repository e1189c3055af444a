import { useState } from "react";
import { getAllDayPeriod, getDayRange } from "../../helpers/planner/dayRanges";
import { getDefaultSlot } from "../../helpers/planner/slots";
import useFormPeriod from "../../hooks/planner/useFormPeriod";
import useTranslation from "../../hooks/useTranslation";
import SwitchRow from "../SwitchRow";

export default function AllDaySwitch({ form }) {
  const { t } = useTranslation();
  const { period, changePeriod } = useFormPeriod(form);
  // Switching on and off again restores the entered times, unless the days have changed.
  const [previous, setPrevious] = useState(null);

  function changeAllDay(allDay) {
    const { firstDay, lastDay } = getDayRange(period);
    if (allDay) {
      setPrevious({ firstDay, lastDay, period });
      changePeriod({ allDay, ...getAllDayPeriod(firstDay, lastDay) });
    } else if (previous?.firstDay === firstDay && previous.lastDay === lastDay) {
      changePeriod(previous.period);
    } else {
      changePeriod({
        allDay,
        start: getDefaultSlot(firstDay).start,
        end: getDefaultSlot(lastDay).end,
      });
    }
  }

  return <SwitchRow label={t("planner.allDay")} value={period.allDay} onChange={changeAllDay} />;
}
