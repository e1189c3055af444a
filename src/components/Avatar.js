import { View } from "react-native";
import { getTintToken } from "../assets/theme/tokens";
import { formatPersonName } from "../helpers/format";
import AppText from "./AppText";
import MediaImage from "./media/MediaImage";

const TONES = ["brand", "success", "info", "warning"];

function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join("")).toUpperCase();
}

function getTextVariant(size) {
  if (size >= 72) return "title";
  return size >= 40 ? "strong" : "tag";
}

/** The photo of `person`, a `{ id, displayName, photoId }`, over their initials. */
export default function Avatar({ person, size = 40 }) {
  const tone = TONES[parseInt(person.id.slice(0, 2), 16) % TONES.length];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full border border-outline/20 bg-${getTintToken(tone)}`}
      style={{ width: size, height: size }}
    >
      <AppText variant={getTextVariant(size)} tone={tone} allowFontScaling={false}>
        {getInitials(formatPersonName(person))}
      </AppText>
      {Boolean(person.photoId) && (
        <View className="absolute inset-0">
          <MediaImage mediaId={person.photoId} size="small" />
        </View>
      )}
    </View>
  );
}
