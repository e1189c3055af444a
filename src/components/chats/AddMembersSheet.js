import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import { toggleValue } from "../../helpers/lists";
import { addMembers } from "../../hooks/chats/chatWrites";
import { useMembers } from "../../hooks/chats/useChat";
import useTranslation from "../../hooks/useTranslation";
import { showWriteToast } from "../../libs/toast";
import Button from "../Button";
import Notice from "../Notice";
import PeopleSearchList from "../people/PeopleSearchList";
import Sheet from "../Sheet";

export default function AddMembersSheet({ chat, onClose }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState([]);
  const members = useMembers(chat).data;
  const mutation = useMutation({
    mutationFn: () => addMembers(chat, selectedIds),
    onSuccess(outcome) {
      showWriteToast(outcome, t("common.saved"));
      onClose();
    },
  });
  return (
    <Sheet isTall title={t("people.addPeople")} onClose={onClose}>
      <PeopleSearchList
        selectedIds={selectedIds}
        excludedIds={members?.map((member) => member.id)}
        onSelect={(person) => setSelectedIds(toggleValue(selectedIds, person.id))}
      />
      <View className="gap-2 border-t border-border p-4">
        {mutation.isError && <Notice tone="danger" message={describeError(mutation.error)} />}
        <Button
          label={t("common.save")}
          disabled={selectedIds.length === 0}
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </View>
    </Sheet>
  );
}
