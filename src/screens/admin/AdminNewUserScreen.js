import { useState } from "react";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import CredentialsPanel from "../../components/admin/CredentialsPanel";
import UserForm from "../../components/admin/UserForm";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import ScrollBody from "../../components/ScrollBody";
import useTranslation from "../../hooks/useTranslation";

export default function AdminNewUserScreen({ navigation }) {
  const { t } = useTranslation();
  const [user, setUser] = useState(null);
  return (
    <ConsoleScreen isPlain section="AdminUsers" title={t("admin.newUser")}>
      <ScrollBody>
        {user ? (
          <>
            <Notice tone="success" message={t("admin.userCreated", { name: user.displayName })} />
            {/* A retry after a lost response returns the user without the password. */}
            {user.temporaryPassword ? (
              <CredentialsPanel user={user} />
            ) : (
              <Notice tone="warning" message={t("admin.passwordLost")} />
            )}
            <Button
              variant="secondary"
              label={t("admin.addAnother")}
              onPress={() => setUser(null)}
            />
            <Button
              variant="neutral"
              label={t("common.done")}
              onPress={() => navigation.goBack()}
            />
          </>
        ) : (
          <UserForm onSaved={setUser} />
        )}
      </ScrollBody>
    </ConsoleScreen>
  );
}
