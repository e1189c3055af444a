import { Text } from "react-native";
import { splitMatches } from "../../../common/search";
import { getTextDirection } from "../../../common/text";
import AppText from "../AppText";

/** Plain `text` in which the words that match `search` are marked. */
export default function HighlightedText({ text, search, ...props }) {
  return (
    <AppText style={{ writingDirection: getTextDirection(text) ?? "auto" }} {...props}>
      {splitMatches(text, search).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} className="bg-tint font-strong text-content">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
