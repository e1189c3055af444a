import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Printer from "lucide-react-native/icons/printer";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import { useLetterPrinting } from "../../hooks/admin/useWelcomeLetters";
import useTranslation from "../../hooks/useTranslation";
import { showToast } from "../../libs/toast";
import AppText from "../AppText";
import Button from "../Button";
import Field from "../Field";

/** Shows the `temporaryPassword` that `user` has just been issued. */
export default function CredentialsPanel({ user }) {
  const { t } = useTranslation();
  const printing = useLetterPrinting();

  async function copyPassword() {
    if (await setStringAsync(user.temporaryPassword)) showToast(t("common.copied"));
  }

  return (
    <View role="status" className="gap-4 rounded-2xl bg-tint p-4">
      <Field label={t("auth.username")}>
        <AppText selectable variant="title">
          {user.username}
        </AppText>
      </Field>
      <Field
        label={t("admin.temporaryPassword")}
        hint={t("admin.temporaryPasswordHint", { date: formatDate(user.passwordExpiresAt) })}
      >
        <AppText selectable variant="title">
          {user.temporaryPassword}
        </AppText>
      </Field>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          icon={Printer}
          label={t("letters.printOne")}
          isBusy={printing.isPending}
          onPress={() => printing.mutate([user])}
        />
        <Button
          isCompact
          variant="neutral"
          icon={Copy}
          label={t("admin.copyPassword")}
          onPress={copyPassword}
        />
      </View>
    </View>
  );
}
