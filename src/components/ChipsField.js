import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import useTranslation from "../hooks/useTranslation";
import Button from "./Button";
import Chip from "./Chip";
import Field from "./Field";
import Sheet from "./Sheet";

export function RemovableChip({ label, onRemove }) {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      label={label}
      endIcon={X}
      aria-label={t("common.removeNamed", { name: label })}
      onPress={onRemove}
    />
  );
}

/** A multiple choice: `children` are the chosen chips, and `addLabel` opens `picker` in a sheet. */
export default function ChipsField({ label, hint, error, addLabel, picker, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {children}
        <Chip icon={Plus} label={addLabel} onPress={() => setIsOpen(true)} />
      </View>
      {isOpen && (
        <Sheet isTall title={label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button className="m-4" label={t("common.done")} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}
