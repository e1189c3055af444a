import useDiscardGuard from "../useDiscardGuard";
import useTranslation from "../useTranslation";

/** Asks before the screen closes while `hasUnprintedPasswords`, since they are shown only once. */
export default function usePasswordGuard(hasUnprintedPasswords) {
  const { t } = useTranslation();
  useDiscardGuard(hasUnprintedPasswords, {
    title: t("letters.leaveTitle"),
    message: t("letters.leaveMessage"),
    confirmLabel: t("letters.leave"),
  });
}
