import Files from "lucide-react-native/icons/files";
import PenLine from "lucide-react-native/icons/pen-line";
import FilterChips from "../../components/FilterChips";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import IconButton from "../../components/IconButton";
import Feed from "../../components/news/Feed";
import NotificationBell from "../../components/notifications/NotificationBell";
import Screen from "../../components/Screen";
import useChannels from "../../hooks/news/useChannels";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";

const ALL_CHANNELS = "all";

export default function NewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const { data: channels = [] } = useChannels();
  const channelId = route.params?.channelId;
  const options = [
    { value: ALL_CHANNELS, label: t("common.all") },
    ...channels.map((channel) => ({ value: channel.id, label: channel.name })),
  ];

  function selectChannel(value) {
    navigation.setParams({ channelId: value === ALL_CHANNELS ? undefined : value });
  }

  const headerButtons = (
    <>
      {isEditor && (
        <IconButton
          icon={Files}
          label={t("news.myPosts")}
          onPress={() => navigation.navigate("MyPosts")}
        />
      )}
      <NotificationBell />
    </>
  );
  return (
    <Screen title={t("tabs.news")} end={headerButtons}>
      {(channels.length > 0 || Boolean(channelId)) && (
        <FilterChips
          label={t("news.channel")}
          options={options}
          value={channelId ?? ALL_CHANNELS}
          onChange={selectChannel}
        />
      )}
      {isEditor && (
        <FloatingButton
          icon={PenLine}
          label={t("news.newPost")}
          onPress={() => navigation.navigate("PostEditor")}
        />
      )}
      <Feed
        key={channelId}
        channelId={channelId}
        emptyHint={isEditor ? t("news.emptyHintForEditors") : t("news.emptyHint")}
        bottomPadding={isEditor ? FLOATING_BUTTON_CLEARANCE : undefined}
      />
    </Screen>
  );
}
