import { useState } from "react";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import Dialog from "../Dialog";
import LetterIssuer from "./LetterIssuer";

/** Issues letters for `userIds`. A Dialog, because a swipe would close a sheet without a question. */
export default function LettersDialog({ userIds, onClose }) {
  const { t } = useTranslation();
  const [hasPasswords, setHasPasswords] = useState(false);

  async function confirmClose() {
    const question = {
      title: t("letters.title"),
      message: t("letters.leaveMessage"),
      confirmLabel: t("common.close"),
    };
    if (!hasPasswords || (await confirmAction(question))) onClose();
  }

  return (
    <Dialog title={t("letters.title")} onClose={confirmClose}>
      <LetterIssuer scope={{ userIds }} onIssue={() => setHasPasswords(true)} />
    </Dialog>
  );
}
