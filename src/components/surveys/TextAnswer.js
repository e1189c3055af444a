import { View } from "react-native";
import { formatPersonName } from "../../helpers/format";
import AppText from "../AppText";
import UserText from "../UserText";

/** A free-text answer, with its writer's name where the reader may know it. */
export default function TextAnswer({ answer }) {
  return (
    <View className="gap-1">
      <UserText selectable text={answer.text} />
      {answer.person && (
        <AppText variant="small" tone="muted">
          {formatPersonName(answer.person)}
        </AppText>
      )}
    </View>
  );
}
