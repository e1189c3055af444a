import { useState } from "react";
import { toggleValue } from "../../helpers/lists";
import useUserChanges from "../../hooks/admin/useUserChanges";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import Sheet from "../Sheet";
import UserPicker from "./UserPicker";

export default function AddMembersSheet({ groupId, onClose }) {
  const { t } = useTranslation();
  const [userIds, setUserIds] = useState([]);
  const { applyChanges, isPending } = useUserChanges(userIds, onClose);
  const isMember = (user) => user.groupIds.includes(groupId);
  return (
    <Sheet isTall title={t("people.addPeople")} onClose={onClose}>
      <UserPicker
        isChecked={(user) => isMember(user) || userIds.includes(user.id)}
        onToggle={(user) => !isMember(user) && setUserIds(toggleValue(userIds, user.id))}
      />
      <Button
        className="m-4"
        label={t("admin.addMembers", { count: userIds.length })}
        disabled={userIds.length === 0}
        isBusy={isPending}
        onPress={() => applyChanges({ addedGroupIds: [groupId] })}
      />
    </Sheet>
  );
}
