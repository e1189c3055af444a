import { View } from "react-native";
import { useGroupForm } from "../../hooks/admin/useGroupEditing";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import Sheet from "../Sheet";
import FormActions from "./FormActions";

/** Renames `group`, or creates one when it is undefined. */
export default function GroupNameSheet({ group, onSaved, onClose }) {
  const { t } = useTranslation();
  const { form, submitForm } = useGroupForm(group, (savedGroup) => {
    onClose();
    onSaved?.(savedGroup);
  });
  return (
    <Sheet title={group ? t("admin.renameGroup") : t("admin.newGroup")} onClose={onClose}>
      <View className="gap-4">
        <FormField
          form={form}
          name="name"
          label={t("common.name")}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <FormActions form={form} onSubmit={submitForm} />
      </View>
    </Sheet>
  );
}
