import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { View } from "react-native";
import { DOCUMENT_KINDS } from "../../../common/documents";
import useTranslation from "../../hooks/useTranslation";
import FilterChips from "../FilterChips";
import IconButton from "../IconButton";
import OptionSheet from "../OptionSheet";
import SearchField from "../SearchField";

// The option value for a filter that is not set.
const DEFAULT_VALUE = "";

function SortButton({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: DEFAULT_VALUE, label: t("common.name") },
    { value: "updated", label: t("documents.sections.recent") },
  ];
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        tone={value === DEFAULT_VALUE ? "muted" : "brand"}
        label={t("documents.sort")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("documents.sort")}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The controls for `filters`, the result of `useLibraryFilters`. */
export default function LibraryToolbar({ filters }) {
  const { t } = useTranslation();
  const kindOptions = [
    { value: DEFAULT_VALUE, label: t("common.all") },
    ...DOCUMENT_KINDS.map((kind) => ({ value: kind, label: t(`documents.kinds.${kind}`) })),
  ];
  const isSortable = filters.folderId !== null && filters.search === "";
  return (
    <>
      <View className="flex-row items-center gap-1 bg-surface px-4 pt-3">
        <SearchField
          className="flex-1"
          label={t("documents.search")}
          value={filters.text}
          onChange={filters.setText}
        />
        {isSortable && (
          <SortButton value={filters.sort ?? DEFAULT_VALUE} onChange={filters.setSort} />
        )}
      </View>
      <FilterChips
        isFullWidth
        label={t("documents.kindFilter")}
        options={kindOptions}
        value={filters.kind ?? DEFAULT_VALUE}
        onChange={filters.setKind}
      />
    </>
  );
}
