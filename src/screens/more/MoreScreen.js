import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import MenuRow from "../../components/MenuRow";
import MenuSection from "../../components/MenuSection";
import NotificationBell from "../../components/notifications/NotificationBell";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import useSignOut from "../../hooks/auth/useSignOut";
import { useUnsentWrites } from "../../hooks/outbox/useQueuedWrites";

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();
  const unsentCount = useUnsentWrites().length;
  return (
    <Screen title={t("tabs.more")} end={<NotificationBell />}>
      <ScrollBody>
        <MenuSection title={t("more.account")}>
          <MenuRow
            icon={Send}
            label={t("outbox.title")}
            hint={t("outbox.hint")}
            count={unsentCount}
            onPress={() => navigation.navigate("Outbox")}
          />
          <MenuRow
            icon={KeyRound}
            label={t("auth.changePassword")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <MenuRow isDestructive icon={LogOut} label={t("auth.signOut")} onPress={confirmSignOut} />
        </MenuSection>
      </ScrollBody>
    </Screen>
  );
}
