import CalendarDays from "lucide-react-native/icons/calendar-days";
import Newspaper from "lucide-react-native/icons/newspaper";
import { View } from "react-native";
import { formatDay, formatTimestamp } from "../../helpers/format";
import { useToday } from "../../hooks/useCurrentTime";
import useOpenEntity from "../../hooks/useOpenEntity";
import AppText from "../AppText";
import Avatar from "../Avatar";
import IconTile from "../IconTile";
import FileIcon from "../media/FileIcon";
import Touchable from "../Touchable";
import HighlightedText from "./HighlightedText";

const TILES_BY_TYPE = {
  post: { icon: Newspaper, tone: "brand" },
  event: { icon: CalendarDays, tone: "success" },
};

function ResultIcon({ result }) {
  if (result.person) return <Avatar person={result.person} />;
  if (result.file) return <FileIcon file={result.file} />;
  return <IconTile {...TILES_BY_TYPE[result.type]} />;
}

function formatResultDate({ date, allDay }, today) {
  // An all-day event starts at midnight UTC, and has that date in every time zone.
  return allDay ? formatDay(date.split("T")[0], today) : formatTimestamp(date, today);
}

export default function SearchResultRow({ result, search }) {
  const today = useToday();
  const openEntity = useOpenEntity();
  const target = result.type === "message" ? { type: "chat", id: result.chatId } : result;
  return (
    <Touchable
      className="mx-4 mt-2 min-h-16 flex-row items-center gap-3 rounded-xl bg-surface p-3"
      onPress={() => openEntity(target, result)}
    >
      <ResultIcon result={result} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <HighlightedText
            text={result.title}
            search={search}
            variant="strong"
            numberOfLines={2}
            className="flex-1"
          />
          {Boolean(result.date) && (
            <AppText variant="caption" tone="muted">
              {formatResultDate(result, today)}
            </AppText>
          )}
        </View>
        {result.snippet !== "" && (
          <HighlightedText
            text={result.snippet}
            search={search}
            variant="small"
            tone="muted"
            numberOfLines={2}
          />
        )}
      </View>
    </Touchable>
  );
}
