import AuthLayout from "../../components/auth/AuthLayout";
import PasswordForm from "../../components/auth/PasswordForm";
import Button from "../../components/Button";
import useSignOut from "../../hooks/auth/useSignOut";
import useTranslation from "../../hooks/useTranslation";
import { clearTemporaryPassword, getTemporaryPassword } from "../../libs/session";

/** Stands before the tabs for as long as the password is temporary. */
export default function NewPasswordScreen() {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();
  return (
    <AuthLayout title={t("auth.newPasswordTitle")} hint={t("auth.temporaryPasswordHint")}>
      <PasswordForm currentPassword={getTemporaryPassword()} onChanged={clearTemporaryPassword} />
      <Button variant="text" label={t("auth.signOut")} onPress={confirmSignOut} />
    </AuthLayout>
  );
}
