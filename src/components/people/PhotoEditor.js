import Camera from "lucide-react-native/icons/camera";
import { View } from "react-native";
import { updateProfile, useProfileWrites } from "../../hooks/people/profileWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../Avatar";
import Button from "../Button";
import AttachButton from "../media/AttachButton";
import LocalImage from "../media/LocalImage";

export default function PhotoEditor() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const queuedPhoto = useProfileWrites()
    .flatMap((write) => write.files)
    .at(-1);
  return (
    <View className="items-center gap-3">
      <View className="overflow-hidden rounded-full">
        <Avatar person={user} size={104} />
        {queuedPhoto && (
          <View className="absolute inset-0">
            <LocalImage file={queuedPhoto} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <AttachButton
          icon={Camera}
          label={t("people.changePhoto")}
          accept={["image"]}
          onFiles={([photo]) => updateProfile({ photoId: photo.id }, [photo])}
        />
        {user.photoId && (
          <Button
            isCompact
            variant="text"
            label={t("people.removePhoto")}
            onPress={() => updateProfile({ photoId: null })}
          />
        )}
      </View>
    </View>
  );
}
