import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import Video from "lucide-react-native/icons/video";
import { Linking } from "react-native";
import { describeError } from "../../helpers/errorText";
import useFilePicker from "../../hooks/media/useFilePicker";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import IconButton from "../IconButton";
import Notice from "../Notice";
import PreparationSheet from "./PreparationSheet";

function PickerError({ error }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={describeError(error)} className="mb-2">
      {error.code === "media_access_denied" && (
        <Button
          isCompact
          variant="neutral"
          label={t("media.openSettings")}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}

function DefaultTrigger({ isIconOnly, isBusy, icon = Paperclip, ...props }) {
  if (isIconOnly) return <IconButton icon={icon} disabled={isBusy} {...props} />;
  return <Button isCompact variant="secondary" icon={icon} isBusy={isBusy} {...props} />;
}

/**
 * Picks files and passes them to `onFiles` as local files. `accept` lists kinds, such as
 * `["image", "video"]`. The control is a Button, an IconButton with `isIconOnly`, or the component
 * `Trigger`; it receives `label`, `isBusy`, `onPress` and the remaining props.
 */
export default function AttachButton({
  onFiles,
  accept,
  isMultiple = false,
  label,
  Trigger = DefaultTrigger,
  ...triggerProps
}) {
  const { t } = useTranslation();
  const picker = useFilePicker({ accept, isMultiple, onFiles });
  const { sources, preparation } = picker;
  const title = label ?? t("media.attach");
  const createAction = (source, icon, actionLabel) =>
    source && { icon, label: actionLabel, onPress: () => picker.pickFrom(source) };

  return (
    <>
      <Trigger
        label={title}
        isBusy={preparation.isPreparing}
        onPress={picker.openPicker}
        {...triggerProps}
      />
      {(picker.isMenuOpen || preparation.hasStatus) && (
        <PreparationSheet
          preparation={preparation}
          title={title}
          onClose={picker.closeMenu}
          actions={[
            createAction(sources.takePhoto, Camera, t("media.takePhoto")),
            createAction(sources.recordVideo, Video, t("media.recordVideo")),
            createAction(sources.pickPhotos, Images, t("media.chooseFromPhotos")),
            createAction(sources.pickDocuments, FolderOpen, t("media.chooseFile")),
          ]}
        >
          {picker.error && <PickerError error={picker.error} />}
        </PreparationSheet>
      )}
    </>
  );
}
