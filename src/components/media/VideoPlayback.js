import { useState } from "react";
import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import { useLocalCopy } from "../../hooks/media/useMediaContent";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import ProgressBar from "../ProgressBar";
import DownloadButton from "./DownloadButton";
import VideoSurface from "./VideoSurface";

function PlaybackStatus({ message, children }) {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-3">
      <AppText role="status" variant="small" tone="on-scrim" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** Fetches the stored video `file` and plays it as soon as it is ready. */
export default function VideoPlayback({ file, onCancel }) {
  const { t } = useTranslation();
  const { query, fraction } = useLocalCopy(file);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <PlaybackStatus message={t("errors.video_not_playable")}>
        <DownloadButton file={file} />
      </PlaybackStatus>
    );
  }
  if (query.data) {
    return <VideoSurface uri={query.data} label={file.name} onError={() => setHasFailed(true)} />;
  }
  if (query.isError) {
    return (
      <PlaybackStatus message={describeError(query.error)}>
        <Button isCompact label={t("common.retry")} onPress={() => query.refetch()} />
      </PlaybackStatus>
    );
  }
  return (
    <PlaybackStatus message={t("common.loading")}>
      <View className="mb-1 w-40">
        <ProgressBar label={file.name} fraction={fraction} />
      </View>
      <Button isCompact variant="neutral" label={t("common.cancel")} onPress={onCancel} />
    </PlaybackStatus>
  );
}
