import { useSelector } from "react-redux";
import AuthLayout from "../../components/auth/AuthLayout";
import UsernameField from "../../components/auth/UsernameField";
import Button from "../../components/Button";
import ChoiceRow from "../../components/ChoiceRow";
import FormError from "../../components/FormError";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import PasswordField from "../../components/PasswordField";
import useSignInForm from "../../hooks/auth/useSignInForm";
import useTranslation from "../../hooks/useTranslation";

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { form, submitForm } = useSignInForm(route.params?.username);
  const hasSessionExpired = useSelector(({ session }) => session.hasExpired);

  function openPasswordReset() {
    navigation.navigate("ForgotPassword", { username: form.getValues("username") });
  }

  return (
    <AuthLayout title="Everyhand" titleVariant="display" hint={t("auth.signInHint")}>
      {hasSessionExpired && <Notice message={t("auth.sessionEnded")} />}
      <UsernameField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        form={form}
        name="password"
        component={PasswordField}
        label={t("auth.password")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormField
        form={form}
        name="keepSignedIn"
        component={ChoiceRow}
        label={t("auth.keepSignedIn")}
        hint={t("auth.keepSignedInHint")}
      />
      <FormError form={form} />
      <Button label={t("auth.signIn")} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      <Button variant="text" label={t("auth.forgotPassword")} onPress={openPasswordReset} />
    </AuthLayout>
  );
}
