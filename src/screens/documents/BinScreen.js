import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { BIN_RETENTION_DAYS } from "../../../common/documents";
import AppText from "../../components/AppText";
import BinRow from "../../components/documents/BinRow";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { useDeletedDocuments, useDeletedFolders } from "../../hooks/documents/useDocuments";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";

export default function BinScreen() {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const folderQuery = useDeletedFolders(search);
  const documentQuery = useDeletedDocuments(search);
  const hint = t("documents.binHint", { days: BIN_RETENTION_DAYS });
  const emptyTitle = search ? t("search.noResults") : t("documents.emptyBinTitle");

  function renderList(items) {
    return (
      <PagedList
        query={documentQuery}
        items={items}
        header={
          items.length > 0 && (
            <AppText variant="small" tone="muted" className="px-5 pb-1 pt-4">
              {hint}
            </AppText>
          )
        }
        empty={<EmptyState icon={Trash} title={emptyTitle} hint={hint} />}
        renderItem={(item) => <BinRow key={item.id} item={item} />}
      />
    );
  }

  return (
    <Screen title={t("documents.bin")}>
      <View className="border-b border-border bg-surface">
        <SearchField
          className="w-full max-w-reading self-center px-4 py-3"
          label={t("documents.searchBin")}
          value={text}
          onChange={setText}
        />
      </View>
      <QueryState query={folderQuery}>
        {(folders) => (
          <QueryState query={documentQuery}>
            {(documents) => renderList([...folders, ...documents])}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
