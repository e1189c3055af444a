import { View } from "react-native";
import { chatChangesSchema } from "../../../common/chats";
import { renameGroup } from "../../hooks/chats/chatWrites";
import useSchemaForm from "../../hooks/useSchemaForm";
import useTranslation from "../../hooks/useTranslation";
import { showWriteToast } from "../../libs/toast";
import Button from "../Button";
import FormError from "../FormError";
import FormField from "../FormField";
import Sheet from "../Sheet";

export default function RenameGroupSheet({ chat, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(chatChangesSchema, { title: chat.title ?? "" });
  const submitForm = form.createSubmitHandler(async ({ title }) => {
    showWriteToast(await renameGroup(chat, title), t("common.saved"));
    onClose();
  });
  return (
    <Sheet title={t("chats.rename")} onClose={onClose}>
      <View className="gap-4">
        <FormField
          autoFocus
          form={form}
          name="title"
          label={t("chats.groupName")}
          onSubmitEditing={submitForm}
        />
        <FormError form={form} />
        <Button
          label={t("common.save")}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </View>
    </Sheet>
  );
}
