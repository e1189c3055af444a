import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Folder from "lucide-react-native/icons/folder";
import Folders from "lucide-react-native/icons/folders";
import { useState } from "react";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { listTreeRows } from "../../helpers/folderTree";
import { toggleValue } from "../../helpers/lists";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import ListCell from "../ListCell";
import Touchable from "../Touchable";

const INDENT_WIDTH = 16;

export function TreeRow({ icon, label, depth = 0, isSelected, onPress, children }) {
  const background = isSelected ? "bg-tint" : "bg-surface";
  return (
    <View className={joinClasses("mx-2 flex-row items-center rounded-xl", background)}>
      <Touchable
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        className={joinClasses(
          "min-h-11 flex-1 flex-row items-center gap-2.5 rounded-xl px-3",
          background,
        )}
        onPress={onPress}
      >
        <View style={{ marginStart: depth * INDENT_WIDTH }}>
          <Icon icon={icon} tone={isSelected ? "brand" : "muted"} size={18} />
        </View>
        <AppText
          variant={isSelected ? "strong" : "body"}
          tone={isSelected ? "brand" : "content"}
          numberOfLines={1}
          className="flex-1"
        >
          {label}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

/** The ids of the expanded folders. A new selection expands its path. */
function useExpandedIds(tree, selectedId) {
  const pathIds = tree.getPath(selectedId).map((folder) => folder.id);
  const [expandedIds, setExpandedIds] = useState(pathIds);
  const [previousSelectedId, setPreviousSelectedId] = useState(selectedId);
  if (selectedId !== previousSelectedId) {
    setPreviousSelectedId(selectedId);
    setExpandedIds([...new Set([...expandedIds, ...pathIds])]);
  }
  return [expandedIds, (id) => setExpandedIds(toggleValue(expandedIds, id))];
}

/** Selects a folder of `tree`. With `topLevelLabel`, a first row selects the top level, as null. */
export default function FolderTree({ tree, selectedId, excludedId, topLevelLabel, onSelect }) {
  const { t } = useTranslation();
  const [expandedIds, toggleExpanded] = useExpandedIds(tree, selectedId);

  function renderRow({ item: { folder, depth, hasChildren, isExpanded } }) {
    return (
      <TreeRow
        icon={Folder}
        label={folder.name}
        depth={depth}
        isSelected={folder.id === selectedId}
        onPress={() => onSelect(folder.id)}
      >
        {hasChildren && (
          <IconButton
            icon={isExpanded ? ChevronDown : ChevronRight}
            tone="muted"
            isDirectional
            aria-expanded={isExpanded}
            label={t("documents.subfoldersOf", { name: folder.name })}
            onPress={() => toggleExpanded(folder.id)}
          />
        )}
      </TreeRow>
    );
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={listTreeRows(tree, { expandedIds, excludedId })}
      keyExtractor={(row) => row.folder.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="pt-2">
          {Boolean(topLevelLabel) && (
            <TreeRow
              icon={Folders}
              label={topLevelLabel}
              isSelected={selectedId === null}
              onPress={() => onSelect(null)}
            />
          )}
        </View>
      }
    />
  );
}
