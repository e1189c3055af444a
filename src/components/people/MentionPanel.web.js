import { useEffect, useRef } from "react";
import useTranslation from "../../hooks/useTranslation";

export default function MentionPanel({ children }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.querySelector("[aria-selected=true]")?.scrollIntoView({ block: "nearest" });
  });
  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={t("people.search")}
      className="max-h-56 overflow-y-auto border-b border-border"
    >
      {children}
    </div>
  );
}
