import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { confirmAction } from "../libs/confirmation";
import { blockReload } from "../libs/releases";
import useTranslation from "./useTranslation";

/**
 * Asks before the screen closes while `isDirty`; `question` overrides the wording. Call the returned
 * function after saving.
 */
export default function useDiscardGuard(isDirty, question) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  useEffect(() => (isDirty ? blockReload() : undefined), [isDirty]);
  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirmAction({
        title: t("common.discardChangesTitle"),
        message: t("common.discardChangesMessage"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
        ...question,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
