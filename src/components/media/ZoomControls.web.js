import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";

const ZOOM_LEVELS = [1, 1.5, 2, 3];

/** A floating bar that steps `zoom`, with further buttons in `start` and `end`. */
export default function ZoomControls({ zoom, onZoom, start, end }) {
  const { t } = useTranslation();
  const levelIndex = ZOOM_LEVELS.indexOf(zoom);
  const getStepProps = (level) => ({
    tone: "on-scrim",
    disabled: !level,
    onPress: () => onZoom(level),
  });
  return (
    <View className="absolute bottom-4 flex-row gap-1 self-center rounded-full border border-on-scrim/20 bg-scrim/75 px-1">
      {start}
      <IconButton
        icon={ZoomOut}
        label={t("media.zoomOut")}
        {...getStepProps(ZOOM_LEVELS[levelIndex - 1])}
      />
      <IconButton
        icon={ZoomIn}
        label={t("media.zoomIn")}
        {...getStepProps(ZOOM_LEVELS[levelIndex + 1])}
      />
      {end}
    </View>
  );
}
