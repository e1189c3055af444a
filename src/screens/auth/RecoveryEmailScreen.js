import { View } from "react-native";
import AppText from "../../components/AppText";
import EmailSteps from "../../components/auth/EmailSteps";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { useEmailRemoval, useEmailStatus } from "../../hooks/auth/recoveryEmail";
import useTranslation from "../../hooks/useTranslation";

export default function RecoveryEmailScreen() {
  const { t } = useTranslation();
  const query = useEmailStatus();
  const { confirmRemoval, isPending } = useEmailRemoval();
  return (
    <Screen isPlain title={t("email.title")}>
      <QueryState query={query}>
        {(status) => (
          <ScrollBody>
            {status.isMailAvailable ? (
              <>
                <AppText tone="muted">{t("email.hint")}</AppText>
                <EmailSteps status={status} />
              </>
            ) : (
              <Notice message={t("errors.mail_not_configured")} />
            )}
            {Boolean(status.email ?? status.pendingEmail) && (
              <View className="mt-2 border-t border-border pt-6 md:items-start">
                <Button
                  variant="danger"
                  label={t("email.remove")}
                  isBusy={isPending}
                  onPress={confirmRemoval}
                />
              </View>
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
