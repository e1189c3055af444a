import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import usePasswordReset from "../../hooks/admin/usePasswordReset";
import useUserChanges from "../../hooks/admin/useUserChanges";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Avatar from "../Avatar";
import Button from "../Button";
import Notice from "../Notice";
import EraseButton from "../trust/EraseButton";
import CredentialsPanel from "./CredentialsPanel";
import UserStatusPill from "./UserStatusPill";

/** Says what keeps `user` from signing in, if anything does. */
function SignInNotice({ user }) {
  const { t } = useTranslation();
  if (user.status === "locked") {
    const time = formatDate(user.lockedUntil, "time");
    return <Notice tone="warning" message={t("admin.lockedUntil", { time })} />;
  }
  if (
    user.status === "active" &&
    user.mustChangePassword &&
    dayjs().isAfter(user.passwordExpiresAt)
  ) {
    return <Notice tone="warning" message={t("admin.passwordExpired")} />;
  }
  return null;
}

/** The state of `user`'s account, and the actions that take effect at once. */
export default function AccountPanel({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnAccount = useCurrentUser().id === user.id;
  const isDeactivated = user.status === "deactivated";
  const passwordReset = usePasswordReset(user);
  const { applyChanges, confirmDeactivation, isPending } = useUserChanges([user.id]);
  return (
    <View className="gap-4 border-b border-border pb-5">
      <View className="flex-row items-center gap-4">
        <Avatar person={user} size={56} />
        <View className="flex-1 gap-1">
          <AppText variant="heading">{user.displayName}</AppText>
          <UserStatusPill user={user} />
        </View>
      </View>
      <SignInNotice user={user} />
      <View className="flex-row flex-wrap gap-2">
        {user.status !== "active" && (
          <Button
            isCompact
            label={isDeactivated ? t("admin.reactivate") : t("admin.unlock")}
            disabled={isPending}
            onPress={() => applyChanges({ status: "active" })}
          />
        )}
        {!isDeactivated && !isOwnAccount && (
          <Button
            isCompact
            variant="secondary"
            label={t("admin.resetPassword")}
            isBusy={passwordReset.isPending}
            onPress={passwordReset.confirmReset}
          />
        )}
        <Button
          isCompact
          variant="neutral"
          label={t("admin.history")}
          onPress={() => navigation.navigate("AdminAudit", { userId: user.id })}
        />
        {!isDeactivated && (
          <Button
            isCompact
            variant="danger"
            label={t("admin.deactivate")}
            disabled={isPending}
            onPress={confirmDeactivation}
          />
        )}
        {isDeactivated && <EraseButton user={user} />}
      </View>
      {passwordReset.credentials && (
        <CredentialsPanel user={{ ...user, ...passwordReset.credentials }} />
      )}
    </View>
  );
}
