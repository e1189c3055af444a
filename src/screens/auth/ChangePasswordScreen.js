import AppText from "../../components/AppText";
import PasswordForm from "../../components/auth/PasswordForm";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import useTranslation from "../../hooks/useTranslation";
import { showToast } from "../../libs/toast";

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();

  function handleChanged() {
    showToast(t("auth.passwordChanged"));
    navigation.goBack();
  }

  return (
    <Screen isPlain title={t("auth.changePassword")}>
      <ScrollBody>
        <AppText tone="muted">{t("auth.changePasswordHint")}</AppText>
        <PasswordForm buttonClassName="md:self-start" onChanged={handleChanged} />
      </ScrollBody>
    </Screen>
  );
}
