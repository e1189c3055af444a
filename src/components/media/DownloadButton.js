import Download from "lucide-react-native/icons/download";
import { View } from "react-native";
import useDownload from "../../hooks/media/useDownload";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import IconButton from "../IconButton";
import Spinner from "../Spinner";

/** Downloads the stored `file`. With `isIconOnly` it is an IconButton in `tone`. */
export default function DownloadButton({ file, isIconOnly, tone }) {
  const { t } = useTranslation();
  const { startDownload, isDownloading } = useDownload(file);
  const props = { icon: Download, label: t("media.download"), onPress: startDownload };
  if (!isIconOnly) return <Button isBusy={isDownloading} {...props} />;
  if (!isDownloading) return <IconButton tone={tone} {...props} />;
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Spinner tone={tone} />
    </View>
  );
}
