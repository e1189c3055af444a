import { View } from "react-native";
import { movePeriod } from "../../../common/plannerPeriods";
import { getAllDayPeriod, getDayRange } from "../../helpers/planner/dayRanges";
import useFormPeriod from "../../hooks/planner/useFormPeriod";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import DateField from "../DateField";
import DateTimeField from "../DateTimeField";

/** The start and end of `form`. A new start moves the end along, and keeps the duration. */
export default function PeriodFields({ form }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const { period, errors, changePeriod } = useFormPeriod(form);
  const className = hasRail ? "flex-1" : undefined;
  const startProps = { className, label: t("planner.start"), error: errors.start?.message };
  const endProps = { className, label: t("planner.end"), error: errors.end?.message };
  const { firstDay, lastDay } = getDayRange(period);

  const changeStart = (start) => changePeriod(movePeriod(period, start));
  const changeEnd = (end) => changePeriod({ end });

  return (
    <View className={hasRail ? "flex-row gap-4" : "gap-4"}>
      {period.allDay ? (
        <>
          <DateField
            {...startProps}
            value={firstDay}
            onChange={(day) => day && changeStart(getAllDayPeriod(day).start)}
          />
          <DateField
            {...endProps}
            value={lastDay}
            onChange={(day) => day && changeEnd(getAllDayPeriod(day).end)}
          />
        </>
      ) : (
        <>
          <DateTimeField {...startProps} value={period.start} onChange={changeStart} />
          <DateTimeField {...endProps} value={period.end} onChange={changeEnd} />
        </>
      )}
    </View>
  );
}
