import { View } from "react-native";
import { describeError } from "../../../helpers/errorText";
import useTranslation from "../../../hooks/useTranslation";
import { confirmAction } from "../../../libs/confirmation";
import Button from "../../Button";
import Notice from "../../Notice";

function ConflictNotice({ onOverride, onRestart }) {
  const { t } = useTranslation();

  async function confirmRestart() {
    const isConfirmed = await confirmAction({
      title: t("common.discardChangesTitle"),
      message: t("common.discardChangesMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await onRestart();
  }

  return (
    <Notice tone="warning" message={t("errors.post_version_conflict")}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="neutral"
          label={t("news.editor.loadTheirs")}
          onPress={confirmRestart}
        />
        <Button
          isCompact
          variant="neutral"
          label={t("news.editor.keepMine")}
          onPress={onOverride}
        />
      </View>
    </Notice>
  );
}

/** Says why the post was not saved. It stands by the buttons, since a field may be out of view. */
export default function SaveProblem({ editor, errors, onRestart }) {
  const { t } = useTranslation();
  if (editor.hasConflict)
    return <ConflictNotice onOverride={editor.overrideConflict} onRestart={onRestart} />;
  if (Object.keys(errors).length > 0) {
    return <Notice tone="danger" message={errors.root?.message ?? t("errors.invalid_input")} />;
  }
  return editor.refusal ? <Notice tone="danger" message={describeError(editor.refusal)} /> : null;
}
