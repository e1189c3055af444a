import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { View } from "react-native";
import { formatAnswerLines } from "../../helpers/answerText";
import { formatPersonName, formatTimestamp, joinDetails } from "../../helpers/format";
import useQueuedEntryChange from "../../hooks/forms/useQueuedEntryChange";
import { useToday } from "../../hooks/useCurrentTime";
import AppText from "../AppText";
import Avatar from "../Avatar";
import IconTile from "../IconTile";
import LabelWithHint from "../LabelWithHint";
import WriteStatus from "../outbox/WriteStatus";
import Panel from "../Panel";
import Touchable from "../Touchable";
import EntryStatePill from "./EntryStatePill";

/** An entry under its form's title or, with `showsSender`, under its sender's name. */
export default function EntryRow({ entry, showsSender }) {
  const today = useToday();
  const navigation = useNavigation();
  const queuedChange = useQueuedEntryChange(entry.id);
  const summary = joinDetails(...formatAnswerLines(entry.fields, entry.answers));
  return (
    <Panel className="mx-4 mt-3">
      <Touchable
        className="gap-2 rounded-xl"
        onPress={() => navigation.navigate("FormEntry", { id: entry.id })}
      >
        <View className="flex-row items-center gap-3">
          {showsSender ? <Avatar person={entry.user} /> : <IconTile icon={ClipboardList} />}
          <LabelWithHint
            label={showsSender ? formatPersonName(entry.user) : entry.formTitle}
            hint={showsSender && entry.formTitle}
            numberOfLines={1}
          />
          <AppText variant="caption" tone="muted">
            {formatTimestamp(entry.createdAt, today)}
          </AppText>
        </View>
        {Boolean(summary) && <AppText numberOfLines={2}>{summary}</AppText>}
        {!queuedChange && <EntryStatePill state={entry.state} />}
      </Touchable>
      <WriteStatus write={queuedChange} />
    </Panel>
  );
}
