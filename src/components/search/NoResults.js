import SearchX from "lucide-react-native/icons/search-x";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";

export default function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t("search.noResults")} hint={t("common.noResultsHint")} />
  );
}
