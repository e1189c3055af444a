import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "bg-brand", tone: "on-brand" },
  secondary: { background: "bg-tint", tone: "brand" },
  neutral: { background: "border border-border bg-surface", tone: "content" },
  danger: { background: "bg-danger-tint", tone: "danger" },
  text: { background: "web:hover:bg-tint", tone: "brand" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  disabled,
  className,
  ...props
}) {
  const { background, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={joinClasses(
        "flex-row items-center justify-center gap-2 rounded-full py-2",
        isCompact ? "min-h-11 px-4" : "min-h-12 px-6 md:min-w-32",
        background,
        className,
      )}
      {...props}
    >
      {isBusy && <Spinner tone={tone} />}
      {icon && !isBusy && <Icon icon={icon} tone={tone} size={18} />}
      <AppText
        variant={isCompact ? "label" : "strong"}
        tone={tone}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
