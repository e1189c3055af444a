import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import useFolderTree from "../../hooks/documents/useFolderTree";
import useTranslation from "../../hooks/useTranslation";
import { showWriteToast } from "../../libs/toast";
import ActionBar from "../ActionBar";
import AppText from "../AppText";
import Button from "../Button";
import Notice from "../Notice";
import QueryState from "../QueryState";
import FolderTree from "./FolderTree";

/**
 * Chooses a new folder for the item called `name`, which is now in `currentId`. `onMove(folder)` is
 * a function of moves.js. Only a folder, given by `movedFolderId`, can go to the top level.
 */
export default function MoveForm({
  name,
  currentId,
  initialId = currentId,
  movedFolderId,
  onMove,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, tree } = useFolderTree();
  const [targetId, setTargetId] = useState(initialId);
  const targetFolder = tree.getFolder(targetId);
  const isValidTarget = targetId !== currentId && (targetId === null || Boolean(targetFolder));
  const move = useMutation({
    mutationFn: () => onMove(targetFolder),
    onSuccess(outcome) {
      if (!outcome) return;
      showWriteToast(outcome, t("documents.moved"));
      navigation.goBack();
    },
  });

  return (
    <>
      <View className="w-full max-w-reading flex-1 self-center">
        <AppText tone="muted" numberOfLines={3} className="px-5 pt-4">
          {t("documents.moveHint", { name })}
        </AppText>
        <QueryState query={query}>
          {() => (
            <FolderTree
              tree={tree}
              selectedId={targetId}
              excludedId={movedFolderId}
              topLevelLabel={movedFolderId && t("documents.topLevel")}
              onSelect={setTargetId}
            />
          )}
        </QueryState>
      </View>
      <ActionBar
        notices={move.error && <Notice tone="danger" message={describeError(move.error)} />}
      >
        <Button
          label={t("documents.moveHere")}
          disabled={!isValidTarget}
          isBusy={move.isPending}
          onPress={() => move.mutate()}
        />
      </ActionBar>
    </>
  );
}
