import { View } from "react-native";
import { formatPersonName } from "../../helpers/format";
import AppText from "../AppText";
import TranslatableText from "../questions/TranslatableText";

/** A free-text answer, with its writer's name where the reader may know it. */
export default function TextAnswer({ answer }) {
  return (
    <View className="gap-1">
      <TranslatableText text={answer.text} language={answer.language} />
      {answer.person && (
        <AppText variant="small" tone="muted">
          {formatPersonName(answer.person)}
        </AppText>
      )}
    </View>
  );
}
