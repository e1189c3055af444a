import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Gauge from "lucide-react-native/icons/gauge";
import Hash from "lucide-react-native/icons/hash";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import Type from "lucide-react-native/icons/type";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { getQuestionTexts, MAX_QUESTIONS } from "../../../common/questions";
import { createId } from "../../helpers/ids";
import { createBlankQuestion } from "../../helpers/questions";
import useTranslation from "../../hooks/useTranslation";
import { confirmAction } from "../../libs/confirmation";
import ActionSheet from "../ActionSheet";
import Button from "../Button";
import QuestionEditor from "./QuestionEditor";

function getKindOptions(t, kinds) {
  return [
    { value: "single", icon: CircleDot, label: t("questions.kindSingle") },
    { value: "multi", icon: ListChecks, label: t("questions.kindMulti") },
    { value: "scale", icon: Gauge, label: t("questions.kindScale") },
    { value: "text", icon: Type, label: t("questions.kindText") },
    { value: "date", icon: Calendar, label: t("questions.kindDate") },
    { value: "number", icon: Hash, label: t("questions.kindNumber") },
    { value: "photo", icon: Camera, label: t("questions.kindPhoto") },
  ].filter(({ value }) => kinds.includes(value));
}

/** Adds, edits, reorders and removes the questions at `name` in `form`, each of one of `kinds`. */
export default function QuestionBuilder({ form, name, kinds }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name });
  const [isAdding, setIsAdding] = useState(false);
  const kindOptions = getKindOptions(t, kinds);

  function addQuestion(kind) {
    append(createBlankQuestion(createId(), kind), { focusName: `${name}.${fields.length}.text` });
  }

  async function removeQuestion(index) {
    const hasContent = getQuestionTexts([form.getValues(`${name}.${index}`)]).some(Boolean);
    const isConfirmed =
      !hasContent ||
      (await confirmAction({
        title: t("questions.removeTitle"),
        message: form.getValues(`${name}.${index}.text`),
        confirmLabel: t("common.remove"),
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map((field, index) => (
        <QuestionEditor
          key={field.id}
          form={form}
          name={`${name}.${index}`}
          index={index}
          questionCount={fields.length}
          kindOptions={kindOptions}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => removeQuestion(index)}
        />
      ))}
      {fields.length < MAX_QUESTIONS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("questions.addQuestion")}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <ActionSheet
          title={t("questions.addQuestion")}
          actions={kindOptions.map(({ value, ...action }) => ({
            ...action,
            isDeferred: true,
            onPress: () => addQuestion(value),
          }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
