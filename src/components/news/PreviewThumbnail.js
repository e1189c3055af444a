import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import MediaImage from "../media/MediaImage";
import Icon from "../Icon";

/** A post's preview picture, or its video's poster. Nothing plays in a list. */
export default function PreviewThumbnail({ preview }) {
  const { t } = useTranslation();
  return (
    <View className="aspect-video w-full bg-field">
      <MediaImage mediaId={preview.mediaId} size="medium" />
      {preview.kind === "video" && (
        <View
          role="img"
          aria-label={t("news.video")}
          className="absolute inset-0 items-center justify-center"
        >
          <View className="h-16 w-16 items-center justify-center rounded-full bg-scrim/60">
            <Icon icon={Play} tone="on-scrim" size={28} isFilled />
          </View>
        </View>
      )}
    </View>
  );
}
