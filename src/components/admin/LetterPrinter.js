import Check from "lucide-react-native/icons/check";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { View } from "react-native";
import usePasswordGuard from "../../hooks/admin/usePasswordGuard";
import { useLetterPrinting } from "../../hooks/admin/useWelcomeLetters";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Notice from "../Notice";

// Print previews stall on thousands of pages, and a paper tray holds 500.
const BATCH_SIZE = 500;

/** Prints the letters of `users`, each with a new `temporaryPassword`. */
export default function LetterPrinter({ users }) {
  const { t } = useTranslation();
  const printing = useLetterPrinting();
  const [printedOffsets, setPrintedOffsets] = useState([]);
  const offsets = Array.from(
    { length: Math.ceil(users.length / BATCH_SIZE) },
    (_, index) => index * BATCH_SIZE,
  );
  usePasswordGuard(offsets.some((offset) => !printedOffsets.includes(offset)));

  function renderBatch(offset) {
    const batch = users.slice(offset, offset + BATCH_SIZE);
    const isPrinted = printedOffsets.includes(offset);
    const range = { first: offset + 1, last: offset + batch.length };
    const markPrinted = () => setPrintedOffsets((previous) => [...previous, offset]);
    return (
      <Button
        key={offset}
        variant={isPrinted ? "secondary" : "primary"}
        icon={isPrinted ? Check : Printer}
        label={
          offsets.length > 1
            ? t("letters.printRange", range)
            : t("letters.print", { count: users.length })
        }
        disabled={printing.isPending}
        isBusy={printing.isPending && printing.variables[0] === batch[0]}
        onPress={() => printing.mutate(batch, { onSuccess: markPrinted })}
      />
    );
  }

  return (
    <View className="gap-3">
      <Notice tone="warning" message={t("letters.shownOnce")} />
      <ButtonRow>{offsets.map(renderBatch)}</ButtonRow>
    </View>
  );
}
