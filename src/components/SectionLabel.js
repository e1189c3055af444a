import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";

export default function SectionLabel({ className, children }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="tag"
      tone="muted"
      className={joinClasses("uppercase", className)}
    >
      {children}
    </AppText>
  );
}
