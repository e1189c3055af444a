import { joinClasses } from "../helpers/classNames";
import useTooltip from "../hooks/useTooltip";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round 44-point button. `label` is its accessible name and tooltip; `isPrimary` fills it. */
export default function IconButton({
  icon,
  label,
  tone = "content",
  isPrimary,
  isDirectional,
  badgeCount,
  className,
  ...props
}) {
  const tooltipRef = useTooltip(label);
  return (
    <Touchable
      ref={tooltipRef}
      aria-label={label}
      className={joinClasses(
        "h-11 w-11 items-center justify-center rounded-full",
        isPrimary ? "bg-brand" : "web:hover:bg-outline/20",
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={isPrimary ? "on-brand" : tone} isDirectional={isDirectional} />
      <CountBadge count={badgeCount} className="absolute end-0 top-0" />
    </Touchable>
  );
}
