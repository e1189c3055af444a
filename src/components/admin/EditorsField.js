import { useState } from "react";
import { formatPersonName } from "../../helpers/format";
import { toggleValue } from "../../helpers/lists";
import useTranslation from "../../hooks/useTranslation";
import ChipsField, { RemovableChip } from "../ChipsField";
import UserPicker from "./UserPicker";

/** Chooses among editors and admins. `value` is a list of ids, at first those of `initialEditors`. */
export default function EditorsField({ label, hint, error, value, onChange, initialEditors }) {
  const { t } = useTranslation();
  const [editors, setEditors] = useState(initialEditors);

  function toggleEditor(editor) {
    const nextEditors = toggleValue(editors, editor, ({ id }) => id);
    setEditors(nextEditors);
    onChange(nextEditors.map(({ id }) => id));
  }

  const picker = (
    <UserPicker
      role="editor,admin"
      emptyHint={t("admin.noEditorsHint")}
      isChecked={(user) => value.includes(user.id)}
      onToggle={toggleEditor}
    />
  );
  return (
    <ChipsField
      label={label}
      hint={hint}
      error={error}
      addLabel={t("admin.addEditors")}
      picker={picker}
    >
      {editors.map((editor) => (
        <RemovableChip
          key={editor.id}
          label={formatPersonName(editor)}
          onRemove={() => toggleEditor(editor)}
        />
      ))}
    </ChipsField>
  );
}
