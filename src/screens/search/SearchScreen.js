import Search from "lucide-react-native/icons/search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useRef } from "react";
import { View } from "react-native";
import { SEARCH_TYPES } from "../../../common/search";
import EmptyState from "../../components/EmptyState";
import FilterChips from "../../components/FilterChips";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import SearchOverview from "../../components/search/SearchOverview";
import SearchResultList from "../../components/search/SearchResultList";
import SearchField from "../../components/SearchField";
import useSearchKeys from "../../hooks/search/useSearchKeys";
import useIsOnline from "../../hooks/useIsOnline";
import useSearchParameter from "../../hooks/useSearchParameter";
import useTranslation from "../../hooks/useTranslation";

const ALL_TYPES = "";

function SearchBody({ search, type, onTypeChange }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <ScrollBody>
        <EmptyState icon={WifiOff} title={t("common.offlineTitle")} hint={t("errors.offline")} />
      </ScrollBody>
    );
  }
  if (search === "") {
    return (
      <ScrollBody>
        <EmptyState icon={Search} title={t("search.emptyTitle")} hint={t("search.emptyHint")} />
      </ScrollBody>
    );
  }
  if (type === ALL_TYPES) return <SearchOverview search={search} onShowAll={onTypeChange} />;
  return <SearchResultList key={type} search={search} type={type} />;
}

export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchParameter();
  const inputRef = useRef(null);
  useSearchKeys(() => inputRef.current?.focus());

  const type = SEARCH_TYPES.includes(route.params?.type) ? route.params.type : ALL_TYPES;
  const selectType = (value) => navigation.setParams({ type: value || undefined });
  const typeOptions = [
    { value: ALL_TYPES, label: t("common.all") },
    ...SEARCH_TYPES.map((value) => ({ value, label: t(`search.types.${value}`) })),
  ];

  return (
    <Screen title={t("search.title")}>
      <View className="bg-surface">
        <SearchField
          ref={inputRef}
          autoFocus
          className="w-full max-w-reading self-center px-4 pt-3"
          label={t("search.fieldLabel")}
          value={text}
          onChange={setText}
        />
      </View>
      <FilterChips
        label={t("search.typeFilter")}
        options={typeOptions}
        value={type}
        onChange={selectType}
      />
      <SearchBody search={search} type={type} onTypeChange={selectType} />
    </Screen>
  );
}
