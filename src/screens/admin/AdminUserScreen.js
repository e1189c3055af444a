import AccountPanel from "../../components/admin/AccountPanel";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import UserForm from "../../components/admin/UserForm";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import { useUserDetail } from "../../hooks/admin/useAdminQueries";
import useTranslation from "../../hooks/useTranslation";

export default function AdminUserScreen({ route }) {
  const { t } = useTranslation();
  const query = useUserDetail(route.params.id);
  return (
    <ConsoleScreen isPlain section="AdminUsers" title={t("admin.editUser")}>
      <QueryState query={query}>
        {(user) => (
          <ScrollBody key={user.id}>
            <AccountPanel user={user} />
            <UserForm user={user} />
          </ScrollBody>
        )}
      </QueryState>
    </ConsoleScreen>
  );
}
