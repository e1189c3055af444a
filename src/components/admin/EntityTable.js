import SearchX from "lucide-react-native/icons/search-x";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import DataTable from "./DataTable";
import TableToolbar from "./TableToolbar";

/** A DataTable under its TableToolbar. `empty` shows when there are no rows and no search. */
export default function EntityTable({ label, query, columns, empty, ...toolbarProps }) {
  const { t } = useTranslation();
  const noMatches = (
    <EmptyState icon={SearchX} title={t("admin.noMatches")} hint={t("common.noResultsHint")} />
  );
  return (
    <>
      <TableToolbar {...toolbarProps} />
      <DataTable
        label={label}
        query={query}
        columns={columns}
        empty={toolbarProps.searchText.search ? noMatches : empty}
      />
    </>
  );
}
