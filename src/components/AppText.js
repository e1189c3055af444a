import { Text } from "react-native";
import { joinClasses } from "../helpers/classNames";

const VARIANT_CLASSES = {
  display: "font-strong text-[32px] leading-[40px]",
  title: "font-strong text-[22px] leading-[30px]",
  heading: "font-strong text-[17px] leading-[24px]",
  strong: "font-strong text-[15px] leading-[22px]",
  body: "font-regular text-[15px] leading-[22px]",
  label: "font-strong text-[13px] leading-[18px]",
  small: "font-regular text-[13px] leading-[18px]",
  caption: "font-regular text-[12px] leading-[16px]",
  tag: "font-strong text-[12px] leading-[16px]",
};

// Phones mirror "left" and "right" in a right-to-left layout; browsers need the rtl variant.
const ALIGN_CLASSES = {
  start: "text-left web:rtl:text-right",
  center: "text-center",
  end: "text-right web:rtl:text-left",
};

/** All text. `tone` is a colour token; `align` is relative to the interface's direction. */
export default function AppText({
  variant = "body",
  tone = "content",
  align = "start",
  className,
  ...props
}) {
  const classes = joinClasses(
    VARIANT_CLASSES[variant],
    ALIGN_CLASSES[align],
    `text-${tone}`,
    className,
  );
  return <Text className={classes} {...props} />;
}
