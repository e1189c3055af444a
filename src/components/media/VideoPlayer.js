import { useIsFocused } from "@react-navigation/native";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatVideoDuration, getFrameAspectRatio } from "../../helpers/media";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import MediaImage from "./MediaImage";
import VideoPlayback from "./VideoPlayback";

function PosterButton({ file, ...props }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("media.playNamed", { name: file.name })}
      className="flex-1 items-center justify-center"
      {...props}
    >
      <View className="absolute inset-0">
        {file.hasThumbnail && <MediaImage mediaId={file.id} size="medium" contentFit="contain" />}
      </View>
      <View className="h-16 w-16 items-center justify-center rounded-full border-2 border-on-scrim bg-scrim/60">
        <Icon isFilled icon={Play} tone="on-scrim" size={26} />
      </View>
      <View className="absolute bottom-2 end-2 rounded-full bg-scrim/70 px-2 py-1">
        <AppText variant="tag" tone="on-scrim">
          {formatVideoDuration(file.durationSeconds)}
        </AppText>
      </View>
    </Touchable>
  );
}

/**
 * A stored video. It shows its poster and loads nothing else until it is pressed. Its height
 * follows its width, unless `fillsParent` is set.
 */
export default function VideoPlayer({ file, fillsParent, className, onLongPress }) {
  const isFocused = useIsFocused();
  const [playingId, setPlayingId] = useState(null);
  // Playback ends when the screen is covered, or when a list recycles this row for another video.
  if (playingId !== null && (!isFocused || playingId !== file.id)) setPlayingId(null);
  return (
    <View
      className={joinClasses("w-full overflow-hidden bg-scrim", className)}
      style={fillsParent ? { flex: 1 } : { aspectRatio: getFrameAspectRatio(file) }}
    >
      <View className="absolute inset-0">
        {playingId === file.id ? (
          <VideoPlayback file={file} onCancel={() => setPlayingId(null)} />
        ) : (
          <PosterButton
            file={file}
            onPress={() => setPlayingId(file.id)}
            onLongPress={onLongPress}
          />
        )}
      </View>
    </View>
  );
}
