import { useState } from "react";
import { useTimeZones } from "../../hooks/admin/useAdminQueries";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import ChoiceRow from "../ChoiceRow";
import Field from "../Field";
import FieldButton from "../FieldButton";
import SearchList from "../SearchList";
import Sheet from "../Sheet";

const formatTimeZone = (timeZone) => timeZone.replace(/_/g, " ");

function TimeZoneList({ value, onSelect }) {
  const { t } = useTranslation();
  const query = useTimeZones();
  const searchText = useSearchText();
  const search = formatTimeZone(searchText.search).toLowerCase();
  return (
    <SearchList
      label={t("admin.searchTimeZones")}
      searchText={searchText}
      query={query}
      items={query.data?.filter((timeZone) =>
        formatTimeZone(timeZone).toLowerCase().includes(search),
      )}
      keyExtractor={(timeZone) => timeZone}
      renderItem={(timeZone) => (
        <ChoiceRow
          role="radio"
          className="px-5"
          label={formatTimeZone(timeZone)}
          value={timeZone === value}
          onChange={() => onSelect(timeZone)}
        />
      )}
    />
  );
}

export default function TimeZoneField({ label, hint, error, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone) {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton label={label} text={formatTimeZone(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isTall title={label} onClose={() => setIsOpen(false)}>
          <TimeZoneList value={value} onSelect={selectTimeZone} />
        </Sheet>
      )}
    </Field>
  );
}
