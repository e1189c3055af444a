import Upload from "lucide-react-native/icons/upload";
import { useRef } from "react";
import { View } from "react-native";
import useFileDrop from "../../hooks/media/useFileDrop.web";
import useFilePreparation from "../../hooks/media/useFilePreparation";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import PreparationSheet from "./PreparationSheet";

/** Passes files that are dropped on or pasted into `children` to `onFiles` as local files. */
export default function DropZone({ onFiles, accept, disabled, className = "flex-1", children }) {
  const { t } = useTranslation();
  const zoneRef = useRef(null);
  const preparation = useFilePreparation({ accept, onFiles });
  const isDragging = useFileDrop(zoneRef, { disabled, onPickedFiles: preparation.addFiles });
  return (
    <View ref={zoneRef} className={className}>
      {children}
      {isDragging && (
        <View className="pointer-events-none absolute inset-2 z-10 items-center justify-center gap-2 rounded-2xl border-2 border-dashed border-brand bg-tint/95">
          <Icon icon={Upload} tone="brand" size={32} />
          <AppText variant="heading" tone="brand">
            {t("media.dropHint")}
          </AppText>
        </View>
      )}
      {preparation.hasStatus && <PreparationSheet preparation={preparation} />}
    </View>
  );
}
