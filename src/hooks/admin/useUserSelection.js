import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { fetchUserIds } from "../../api/admin";
import { showErrorToast } from "../../libs/toast";

/** A set of selected user ids. It outlasts changes of the filter, so several searches can add to it. */
export default function useUserSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  function setSelected(ids, isSelected) {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  const { mutate: selectMatching } = useMutation({
    mutationFn: (filter) => fetchUserIds(filter),
    onSuccess: ({ userIds }) => setSelected(userIds, true),
    onError: showErrorToast,
  });

  return {
    selectedIds,
    setSelected,
    selectMatching,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
