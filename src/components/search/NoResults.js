import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import EmptyState from "../EmptyState";

export default function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t("search.noResults")} hint={t("common.noResultsHint")} />
  );
}
