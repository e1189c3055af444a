import { joinClasses } from "../helpers/classNames";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";

export default function SectionLabel({ className, children }) {
  const { language } = useTranslation();
  // Phones ignore the interface language in textTransform, and would turn Turkish "i" into "I".
  const isUppercase = language !== "tr";
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="tag"
      tone="muted"
      className={joinClasses(isUppercase && "uppercase", className)}
    >
      {children}
    </AppText>
  );
}
