import { Platform } from "react-native";
import { markAsLocal } from "../../../helpers/postForm";
import useLayout from "../../../hooks/useLayout";
import useTranslation from "../../../hooks/useTranslation";
import Field from "../../Field";
import AttachButton from "../../media/AttachButton";
import LocalFileList from "../../media/LocalFileList";

export default function AttachmentsField({ value, onChange, error }) {
  const { t } = useTranslation();
  const canDropFiles = useLayout().hasRail && Platform.OS === "web";
  return (
    <Field
      label={t("news.editor.attachments")}
      hint={canDropFiles && t("news.editor.dropHint")}
      error={error}
    >
      <LocalFileList
        files={value}
        onRemove={(file) => onChange(value.filter(({ id }) => id !== file.id))}
      />
      <AttachButton
        isMultiple
        className="self-start"
        onFiles={(files) => onChange([...value, ...files.map(markAsLocal)])}
      />
    </Field>
  );
}
