import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { getViewerSize } from "../../helpers/media";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";
import FullImage from "./FullImage";
import ViewerModal from "./ViewerModal";
import ZoomArea from "./ZoomArea.web";

const STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** Pages through `files` by buttons or the arrow keys. */
export default function ImageGallery({ files, index, subtitle, onIndexChange, onClose }) {
  const { t, direction } = useTranslation();
  const file = files[index];
  const moveIndex = (step) => onIndexChange((index + step + files.length) % files.length);

  const handleKeyDown = useEffectEvent(({ key }) => {
    const step = STEPS_BY_KEY[key];
    if (step) moveIndex(direction === "rtl" ? -step : step);
  });
  useEffect(() => {
    const listener = (event) => handleKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);

  const renderStepButton = (icon, label, step) =>
    files.length > 1 && (
      <IconButton
        isDirectional
        icon={icon}
        tone="on-scrim"
        label={label}
        onPress={() => moveIndex(step)}
      />
    );

  return (
    <ViewerModal file={file} subtitle={subtitle} onClose={onClose}>
      <ZoomArea
        label={file.name}
        start={renderStepButton(ChevronLeft, t("media.previousPicture"), -1)}
        end={renderStepButton(ChevronRight, t("media.nextPicture"), 1)}
      >
        {(zoom) => (
          <View style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}>
            <FullImage key={file.id} file={file} size={getViewerSize(file)} />
          </View>
        )}
      </ZoomArea>
    </ViewerModal>
  );
}
