import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { formatRole, getLanguageOptions, getRoleOptions } from "../../helpers/adminText";
import useUserChanges from "../../hooks/admin/useUserChanges";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Chip from "../Chip";
import IconButton from "../IconButton";
import OptionSheet from "../OptionSheet";
import Spinner from "../Spinner";
import ChipBar from "./ChipBar";
import GroupSheet from "./GroupSheet";
import LettersDialog from "./LettersDialog";

/** The actions for the selected `userIds`. In a group's table, `groupId` is the one to remove from. */
export default function BulkActionBar({ userIds, groupId, onDone }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const { applyChanges, confirmChanges, confirmDeactivation, isPending } = useUserChanges(
    userIds,
    onDone,
  );
  const count = userIds.length;
  const closeSheet = () => setSheetName(null);
  const removeFromGroup = (id) => applyChanges({ removedGroupIds: [id] });

  function confirmRole(role) {
    const message = t("admin.changeRoleMessage", { count, role: formatRole(role) });
    confirmChanges(
      { role },
      { title: t("admin.changeRole"), message, confirmLabel: t("common.save") },
    );
  }

  function confirmActivation() {
    confirmChanges(
      { status: "active" },
      {
        title: t("admin.activate"),
        message: t("admin.activateMessage"),
        confirmLabel: t("admin.activate"),
      },
    );
  }

  const actions = [
    [t("admin.addToGroup"), () => setSheetName("addToGroup")],
    [
      t("admin.removeFromGroup"),
      () => (groupId ? removeFromGroup(groupId) : setSheetName("removeFromGroup")),
    ],
    [t("admin.changeRole"), () => setSheetName("role")],
    [t("admin.changeLanguage"), () => setSheetName("language")],
    [t("letters.title"), () => setSheetName("letters")],
    [t("admin.activate"), confirmActivation],
    [t("admin.deactivate"), confirmDeactivation],
  ];

  return (
    <View
      role="toolbar"
      aria-label={t("common.actions")}
      className="border-t border-border bg-surface pb-2"
    >
      <View className="flex-row items-center gap-2 pe-2 ps-4">
        <AppText role="status" variant="strong" className="flex-1">
          {t("admin.selectedCount", { count })}
        </AppText>
        {isPending && <Spinner />}
        <IconButton icon={X} label={t("admin.clearSelection")} onPress={onDone} />
      </View>
      <ChipBar>
        {actions.map(([label, onPress]) => (
          <Chip key={label} isSelected label={label} disabled={isPending} onPress={onPress} />
        ))}
      </ChipBar>
      {sheetName === "addToGroup" && (
        <GroupSheet
          excludesEveryone
          title={t("admin.addToGroup")}
          onChange={(id) => applyChanges({ addedGroupIds: [id] })}
          onClose={closeSheet}
        />
      )}
      {sheetName === "removeFromGroup" && (
        <GroupSheet
          excludesEveryone
          title={t("admin.removeFromGroup")}
          onChange={removeFromGroup}
          onClose={closeSheet}
        />
      )}
      {sheetName === "role" && (
        <OptionSheet
          title={t("admin.changeRole")}
          options={getRoleOptions()}
          onChange={confirmRole}
          onClose={closeSheet}
        />
      )}
      {sheetName === "language" && (
        <OptionSheet
          title={t("admin.changeLanguage")}
          options={getLanguageOptions()}
          onChange={(preferredLanguage) => applyChanges({ preferredLanguage })}
          onClose={closeSheet}
        />
      )}
      {sheetName === "letters" && <LettersDialog userIds={userIds} onClose={closeSheet} />}
    </View>
  );
}
