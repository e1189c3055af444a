import DoorOpen from "lucide-react-native/icons/door-open";
import { useResources } from "../../hooks/planner/useResources";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import ChoiceRow from "../ChoiceRow";
import EmptyState from "../EmptyState";
import SearchList from "../SearchList";
import Sheet from "../Sheet";

/** Chooses the id of a resource or of one of `leadingOptions`, each an `{ id, name }`. */
export default function ResourceSheet({ title, leadingOptions = [], value, onChange, onClose }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useResources(searchText.search);

  const renderOption = ({ id, name, capacity }) => (
    <ChoiceRow
      key={id}
      role="radio"
      className="px-5"
      label={name}
      hint={capacity ? t("planner.capacity", { capacity }) : undefined}
      value={id === value}
      onChange={() => {
        onClose();
        onChange(id);
      }}
    />
  );

  return (
    <Sheet isTall title={title} onClose={onClose}>
      {leadingOptions.map(renderOption)}
      <SearchList
        label={t("planner.searchResources")}
        searchText={searchText}
        query={query}
        renderItem={renderOption}
        empty={
          <EmptyState
            icon={DoorOpen}
            title={t("planner.noResources")}
            hint={searchText.search ? t("common.noResultsHint") : t("planner.noResourcesHint")}
          />
        }
      />
    </Sheet>
  );
}
