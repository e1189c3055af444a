import { useState } from "react";
import useTranslation from "../../hooks/useTranslation";
import Field from "../Field";
import FieldButton from "../FieldButton";
import ResourceSheet from "./ResourceSheet";

/** Chooses a resource's id. `resource` is the one that `value` names. */
export default function ResourceField({ resource, value, onChange, error }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("planner.resource");
  const capacity = resource?.capacity;
  return (
    <Field label={label} error={error} hint={capacity && t("planner.capacity", { capacity })}>
      <FieldButton
        label={label}
        text={resource?.name}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ResourceSheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
