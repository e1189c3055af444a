import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { formatPersonName } from "../../helpers/format";
import usePerson from "../../hooks/people/usePerson";
import Field from "../Field";
import FieldButton from "../FieldButton";
import Sheet from "../Sheet";
import PeopleSearchList from "./PeopleSearchList";

/** Chooses one colleague. `value` is their id. */
export default function PersonField({ label, error, value, onChange, excludedIds }) {
  const [isOpen, setIsOpen] = useState(false);
  const person = usePerson(value).data;

  function selectPerson({ id }) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <Field label={label} error={error}>
      <FieldButton
        label={label}
        text={person && formatPersonName(person)}
        icon={Search}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title={label} onClose={() => setIsOpen(false)}>
          <PeopleSearchList excludedIds={excludedIds} onSelect={selectPerson} />
        </Sheet>
      )}
    </Field>
  );
}
