import { ScrollView, View } from "react-native";
import { useSearchOverview } from "../../hooks/search/useSearch";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import QueryState from "../QueryState";
import SectionLabel from "../SectionLabel";
import NoResults from "./NoResults";
import SearchResultRow from "./SearchResultRow";

function ResultSection({ section, search, onShowAll }) {
  const { t } = useTranslation();
  const title = t(`search.types.${section.type}`);
  return (
    <View role="group" aria-label={title} className="w-full max-w-reading self-center">
      <View className="-mb-2 mt-2 min-h-11 flex-row items-center justify-between pe-2 ps-5">
        <SectionLabel>{title}</SectionLabel>
        {section.hasMore && (
          <Button
            isCompact
            variant="text"
            label={t("search.showAll")}
            onPress={() => onShowAll(section.type)}
          />
        )}
      </View>
      {section.items.map((result) => (
        <SearchResultRow key={result.id} result={result} search={search} />
      ))}
    </View>
  );
}

/** The first results of each type. `onShowAll` receives a type. */
export default function SearchOverview({ search, onShowAll }) {
  function renderSections({ sections }) {
    if (sections.length === 0) return <NoResults />;
    return sections.map((section) => (
      <ResultSection key={section.type} section={section} search={search} onShowAll={onShowAll} />
    ));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-6">
      <QueryState query={useSearchOverview(search)}>{renderSections}</QueryState>
    </ScrollView>
  );
}
