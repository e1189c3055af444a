import { View } from "react-native";
import { formatDate, formatPersonName } from "../../helpers/format";
import Avatar from "../Avatar";
import LabelWithHint from "../LabelWithHint";

/** Who sent or handled an entry, and when. */
export default function PersonWithTime({ person, time }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={person} />
      <LabelWithHint label={formatPersonName(person)} hint={formatDate(time, "dateTime")} />
    </View>
  );
}
