import Bell from "lucide-react-native/icons/bell";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import MenuRow from "../../components/MenuRow";
import MenuSection from "../../components/MenuSection";
import OutboxRow from "../../components/more/OutboxRow";
import ProfileRow from "../../components/more/ProfileRow";
import NotificationBell from "../../components/notifications/NotificationBell";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import useSignOut from "../../hooks/auth/useSignOut";
import useUnhandledEntryCount from "../../hooks/forms/useUnhandledEntryCount";
import { useCurrentUser, useHasRole } from "../../hooks/people/useCurrentUser";
import useOpenSurveyCount from "../../hooks/surveys/useOpenSurveyCount";
import useTranslation from "../../hooks/useTranslation";

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { company } = useCurrentUser();
  const isAdmin = useHasRole("admin");
  const confirmSignOut = useSignOut();
  const openSurveyCount = useOpenSurveyCount();
  const unhandledEntryCount = useUnhandledEntryCount();
  const createOpener = (screenName) => () => navigation.navigate(screenName);

  return (
    <Screen title={t("tabs.more")} end={<NotificationBell />}>
      <ScrollBody>
        <ProfileRow onPress={createOpener("Profile")} />
        <MenuSection title={t("more.takePart")}>
          <MenuRow
            icon={ChartColumn}
            label={t("surveys.title")}
            hint={t("more.surveysHint")}
            count={openSurveyCount}
            onPress={createOpener("Surveys")}
          />
          <MenuRow
            icon={ClipboardList}
            label={t("forms.title")}
            hint={t("more.formsHint")}
            count={unhandledEntryCount}
            onPress={createOpener("Forms")}
          />
          <MenuRow
            icon={HeartHandshake}
            label={t("cards.boxes.wall")}
            hint={t("more.cardsHint")}
            onPress={createOpener("Cards")}
          />
        </MenuSection>
        <MenuSection title={company.name}>
          <MenuRow
            icon={Users}
            label={t("people.directory")}
            hint={t("people.directoryHint")}
            onPress={createOpener("People")}
          />
          {isAdmin && (
            <MenuRow
              icon={Settings}
              label={t("admin.title")}
              hint={t("admin.hint")}
              onPress={createOpener("Admin")}
            />
          )}
        </MenuSection>
        <MenuSection title={t("more.account")}>
          <MenuRow
            icon={Bell}
            label={t("notices.title")}
            hint={t("notices.hint")}
            onPress={createOpener("NoticeSettings")}
          />
          <OutboxRow onPress={createOpener("Outbox")} />
          <MenuRow
            icon={KeyRound}
            label={t("auth.changePassword")}
            onPress={createOpener("ChangePassword")}
          />
          <MenuRow
            icon={Mail}
            label={t("email.title")}
            hint={t("email.menuHint")}
            onPress={createOpener("RecoveryEmail")}
          />
          <MenuRow
            icon={MonitorSmartphone}
            label={t("devices.title")}
            onPress={createOpener("Devices")}
          />
          <MenuRow
            icon={ShieldCheck}
            label={t("privacy.title")}
            hint={t("privacy.hint")}
            onPress={createOpener("Privacy")}
          />
          <MenuRow isDestructive icon={LogOut} label={t("auth.signOut")} onPress={confirmSignOut} />
        </MenuSection>
      </ScrollBody>
    </Screen>
  );
}
