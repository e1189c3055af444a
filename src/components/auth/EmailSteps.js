import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import EmailCodeForm from "./EmailCodeForm";
import EmailForm from "./EmailForm";

/** Shows the step that `status` is at: the address form, the code form or the confirmed address. */
export default function EmailSteps({ status: { email, isEmailConfirmed, pendingEmail } }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);
  const stopEditing = () => setIsEditing(false);
  const hasRequestedCode = isEmailConfirmed || pendingEmail !== null;

  if (isEditing || !hasRequestedCode) {
    return (
      <EmailForm
        key={email}
        email={pendingEmail ?? email ?? ""}
        onRequested={stopEditing}
        onCancel={hasRequestedCode ? stopEditing : undefined}
      />
    );
  }
  if (pendingEmail) return <EmailCodeForm email={pendingEmail} onRequestNewCode={startEditing} />;
  return (
    <>
      <View
        role="status"
        className="flex-row items-center gap-3 rounded-2xl border border-border p-4"
      >
        <IconTile icon={MailCheck} tone="success" />
        <LabelWithHint label={email} hint={t("email.confirmed")} />
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t("email.change")} onPress={startEditing} />
      </ButtonRow>
    </>
  );
}
