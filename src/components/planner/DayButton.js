import { formatDate, joinDetails } from "../../helpers/format";
import useTranslation from "../../hooks/useTranslation";
import Touchable from "../Touchable";

/** A day of a grid, named by its date and its number of items. */
export default function DayButton({ day, itemCount, isSelected, ...props }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(day, "weekdayDate"),
        itemCount > 0 && t("planner.itemCount", { count: itemCount }),
      )}
      {...props}
    />
  );
}
