import Camera from "lucide-react-native/icons/camera";
import { MAX_PHOTOS } from "../../../common/questions";
import useTranslation from "../../hooks/useTranslation";
import Field from "../Field";
import AttachButton from "../media/AttachButton";
import LocalFileList from "../media/LocalFileList";

const ACCEPTED_KINDS = ["image"];

/** `value` lists the ids of the chosen photos, whose local files are in `photos.files`. */
export default function PhotoInput({ photos, value, onChange, error }) {
  const { t } = useTranslation();

  function addPhotos(files) {
    photos.addFiles(files);
    onChange([...value, ...files.map(({ id }) => id)]);
  }

  function removePhoto(file) {
    photos.removeFiles([file]);
    onChange(value.filter((id) => id !== file.id));
  }

  return (
    <Field error={error}>
      <LocalFileList
        files={photos.files.filter(({ id }) => value.includes(id))}
        onRemove={removePhoto}
      />
      {value.length < MAX_PHOTOS && (
        <AttachButton
          isMultiple
          accept={ACCEPTED_KINDS}
          icon={Camera}
          label={t("questions.addPhoto")}
          className="self-start"
          onFiles={addPhotos}
        />
      )}
    </Field>
  );
}
