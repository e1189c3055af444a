import { useTranslation } from "react-i18next";
import { joinClasses } from "../helpers/classNames";
import AppText from "./AppText";

export default function SectionLabel({ className, children }) {
  const { i18n } = useTranslation();
  // Phones ignore the interface language in textTransform, and would turn Turkish "i" into "I".
  const isUppercase = i18n.language !== "tr";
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
