import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import useTranslation from "../hooks/useTranslation";
import ActionSheet from "./ActionSheet";
import IconButton from "./IconButton";

/** An icon button that opens an ActionSheet. It is hidden when no action applies. */
export default function MenuButton({ label, title, actions, icon = Ellipsis, tone }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonLabel = label ?? t("common.actions");
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={icon} tone={tone} label={buttonLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={title ?? buttonLabel}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
