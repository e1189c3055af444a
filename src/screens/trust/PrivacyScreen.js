import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Folder from "lucide-react-native/icons/folder";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Newspaper from "lucide-react-native/icons/newspaper";
import Server from "lucide-react-native/icons/server";
import Settings from "lucide-react-native/icons/settings";
import UserRound from "lucide-react-native/icons/user-round";
import Button from "../../components/Button";
import MenuSection from "../../components/MenuSection";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import PrivacyTopic from "../../components/trust/PrivacyTopic";
import useDataExport from "../../hooks/trust/useDataExport";
import useTranslation from "../../hooks/useTranslation";

const TOPICS = [
  { icon: UserRound, titleKey: "people.profile", textKey: "privacy.profileText" },
  { icon: Newspaper, titleKey: "tabs.news", textKey: "privacy.newsText" },
  { icon: MessageCircle, titleKey: "tabs.chats", textKey: "privacy.chatsText" },
  { icon: CalendarDays, titleKey: "tabs.planner", textKey: "privacy.plannerText" },
  { icon: Folder, titleKey: "tabs.documents", textKey: "privacy.documentsText" },
  { icon: ChartColumn, titleKey: "surveys.title", textKey: "privacy.surveysText" },
  { icon: ClipboardList, titleKey: "forms.title", textKey: "privacy.formsText" },
  { icon: HeartHandshake, titleKey: "cards.title", textKey: "privacy.cardsText" },
  { icon: Flag, titleKey: "reports.title", textKey: "privacy.reportsText" },
  { icon: Settings, titleKey: "privacy.admins", textKey: "privacy.adminsText" },
  { icon: Server, titleKey: "privacy.server", textKey: "privacy.serverText" },
];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { downloadExport, isPending } = useDataExport();
  return (
    <Screen title={t("privacy.title")}>
      <ScrollBody>
        <MenuSection>
          {TOPICS.map(({ icon, titleKey, textKey }) => (
            <PrivacyTopic key={textKey} icon={icon} title={t(titleKey)} text={t(textKey)} />
          ))}
        </MenuSection>
        <MenuSection>
          <PrivacyTopic
            icon={Download}
            title={t("privacy.exportTitle")}
            text={t("privacy.exportText")}
          >
            <Button
              className="mt-2 self-start"
              label={t("privacy.export")}
              isBusy={isPending}
              onPress={downloadExport}
            />
          </PrivacyTopic>
        </MenuSection>
      </ScrollBody>
    </Screen>
  );
}
