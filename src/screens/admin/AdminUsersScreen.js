import ConsoleScreen from "../../components/admin/ConsoleScreen";
import UserTable from "../../components/admin/UserTable";
import useTranslation from "../../hooks/useTranslation";

export default function AdminUsersScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ConsoleScreen title={t("admin.users")}>
      <UserTable addLabel={t("admin.newUser")} onAdd={() => navigation.navigate("AdminNewUser")} />
    </ConsoleScreen>
  );
}
