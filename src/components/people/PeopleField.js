import { formatPersonName } from "../../helpers/format";
import { toggleValue } from "../../helpers/lists";
import useTranslation from "../../hooks/useTranslation";
import ChipsField, { RemovableChip } from "../ChipsField";
import PeopleSearchList from "./PeopleSearchList";

/** Chooses several colleagues. `value` is a list of people. */
export default function PeopleField({ label, hint, error, value, onChange, scope, excludedIds }) {
  const { t } = useTranslation();
  const togglePerson = (person) => onChange(toggleValue(value, person, ({ id }) => id));
  const picker = (
    <PeopleSearchList
      scope={scope}
      excludedIds={excludedIds}
      selectedIds={value.map(({ id }) => id)}
      onSelect={togglePerson}
    />
  );
  return (
    <ChipsField
      label={label}
      hint={hint}
      error={error}
      addLabel={t("people.addPeople")}
      picker={picker}
    >
      {value.map((person) => (
        <RemovableChip
          key={person.id}
          label={formatPersonName(person)}
          onRemove={() => togglePerson(person)}
        />
      ))}
    </ChipsField>
  );
}
