import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { findPreviewError } from "../../../../common/newsInput";
import { describeFieldError } from "../../../helpers/errorText";
import { markAsLocal } from "../../../helpers/postForm";
import useTranslation from "../../../hooks/useTranslation";
import Field from "../../Field";
import IconButton from "../../IconButton";
import AttachButton from "../../media/AttachButton";
import FileSummary from "../../media/FileSummary";
import LocalImage from "../../media/LocalImage";
import MediaImage from "../../media/MediaImage";
import { useUploadProgress } from "../../../hooks/outbox/useQueuedWrites";

function ChosenPreview({ file, onRemove }) {
  const { t } = useTranslation();
  const fraction = useUploadProgress(file.id);
  return (
    <View className="w-full max-w-sm overflow-hidden rounded-2xl border border-border">
      <View className="aspect-video bg-field">
        {file.isLocal ? <LocalImage file={file} /> : <MediaImage mediaId={file.id} size="medium" />}
      </View>
      <View className="flex-row items-center gap-3 p-2 ps-3">
        <FileSummary
          file={file}
          fraction={fraction}
          progressLabel={t("media.uploadingNamed", { name: file.name })}
        />
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.removeNamed", { name: file.name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export default function PreviewField({ value, onChange, error }) {
  const { t } = useTranslation();
  const [pickError, setPickError] = useState(null);

  function selectFile([file]) {
    const fieldError = findPreviewError(file);
    setPickError(fieldError);
    if (!fieldError) onChange(markAsLocal(file));
  }

  return (
    <Field
      label={t("news.editor.preview")}
      hint={t("news.editor.previewHint")}
      error={pickError && !value ? describeFieldError(pickError) : error}
    >
      {value ? (
        <ChosenPreview file={value} onRemove={() => onChange(null)} />
      ) : (
        <AttachButton
          icon={ImagePlus}
          label={t("news.editor.addPreview")}
          className="self-start"
          accept={["image", "video"]}
          onFiles={selectFile}
        />
      )}
    </Field>
  );
}
