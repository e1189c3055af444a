import AuthLayout from "../../components/auth/AuthLayout";
import ResetForm from "../../components/auth/ResetForm";
import ResetRequestForm from "../../components/auth/ResetRequestForm";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import QueryState from "../../components/QueryState";
import { useServerConfig } from "../../hooks/auth/passwordReset";
import useTranslation from "../../hooks/useTranslation";
import { showToast } from "../../libs/toast";

/** The step is a route parameter, because a phone's browser may reload while the mail is read. */
export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const configQuery = useServerConfig();
  const { username, step } = route.params ?? {};

  function handleReset() {
    showToast(t("auth.resetDone"));
    navigation.reset({ routes: [{ name: "SignIn", params: { username } }] });
  }

  function renderStep({ isMailAvailable }) {
    if (!isMailAvailable) return <Notice message={t("auth.resetAskAdmin")} />;
    if (step === "code" && username) {
      return (
        <ResetForm
          username={username}
          onReset={handleReset}
          onRequestNewCode={() => navigation.replaceParams({ username })}
        />
      );
    }
    return (
      <ResetRequestForm
        username={username}
        onRequested={(enteredUsername) =>
          navigation.setParams({ username: enteredUsername, step: "code" })
        }
      />
    );
  }

  return (
    <AuthLayout title={t("auth.forgotPassword")}>
      <QueryState query={configQuery}>{renderStep}</QueryState>
      <Button variant="text" label={t("auth.backToSignIn")} onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
