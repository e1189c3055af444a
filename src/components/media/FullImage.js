import { useState } from "react";
import { View } from "react-native";
import useIsOnline from "../../hooks/useIsOnline";
import useTranslation from "../../hooks/useTranslation";
import Notice from "../Notice";
import Spinner from "../Spinner";
import MediaImage from "./MediaImage";

/** A whole stored image, with its loading and error states. It reloads when the connection returns. */
export default function FullImage({ file, size }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  const hasFailed = failure?.isOnline === isOnline;
  const message = isOnline ? t("common.loadFailed") : t("errors.offline");
  return (
    <View className="flex-1 items-center justify-center p-4">
      {hasFailed && <Notice tone="warning" message={message} />}
      {!hasFailed && !isLoaded && <Spinner size="large" />}
      {!hasFailed && (
        <View className="absolute inset-0">
          <MediaImage
            mediaId={file.id}
            size={size}
            alt={file.name}
            contentFit="contain"
            onLoad={() => setIsLoaded(true)}
            onError={() => setFailure({ isOnline })}
          />
        </View>
      )}
    </View>
  );
}
