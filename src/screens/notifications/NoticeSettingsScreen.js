import BellOff from "lucide-react-native/icons/bell-off";
import { useContext } from "react";
import Notice from "../../components/Notice";
import NoticeSettingsForm from "../../components/notifications/NoticeSettingsForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { useNoticeSettings } from "../../hooks/notifications/useNoticeSettings";
import useTranslation from "../../hooks/useTranslation";
import { PushServiceContext } from "../../libs/pushService";

export default function NoticeSettingsScreen() {
  const { t } = useTranslation();
  const pushService = useContext(PushServiceContext);
  const { query, settings, updateSettings } = useNoticeSettings();
  return (
    <Screen title={t("notices.title")}>
      <ScrollBody>
        {!pushService && <Notice icon={BellOff} message={t("notices.unavailable")} />}
        <QueryState query={query}>
          {() => <NoticeSettingsForm settings={settings} onChange={updateSettings} />}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
