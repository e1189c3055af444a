import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash from "lucide-react-native/icons/trash";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { getMinOptionCount, hasOptions } from "../../../common/questions";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import IconButton from "../IconButton";
import Panel from "../Panel";
import SectionLabel from "../SectionLabel";
import SelectField from "../SelectField";
import SwitchRow from "../SwitchRow";
import OptionsEditor from "./OptionsEditor";

/** Edits the question at `name` in `form`, which is number `index` of `questionCount`. */
export default function QuestionEditor({
  form,
  name,
  index,
  questionCount,
  kindOptions,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: `${name}.kind` });
  const label = t("questions.question", { number: index + 1 });
  return (
    <Panel>
      <View className="-my-2 -me-2 flex-row items-center">
        <SectionLabel className="flex-1">{label}</SectionLabel>
        <IconButton
          icon={ArrowUp}
          tone="muted"
          label={t("questions.moveUp", { name: label })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          tone="muted"
          label={t("questions.moveDown", { name: label })}
          disabled={index === questionCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          tone="muted"
          label={t("common.removeNamed", { name: label })}
          disabled={questionCount === 1}
          onPress={onRemove}
        />
      </View>
      <FormField
        form={form}
        name={`${name}.text`}
        aria-label={label}
        placeholder={t("questions.textPlaceholder")}
      />
      <FormField
        form={form}
        name={`${name}.kind`}
        component={SelectField}
        label={t("questions.kind")}
        options={kindOptions}
      />
      {hasOptions({ kind }) && (
        <OptionsEditor
          form={form}
          name={`${name}.options`}
          minCount={getMinOptionCount({ kind })}
        />
      )}
      <FormField
        form={form}
        name={`${name}.required`}
        component={SwitchRow}
        label={t("questions.required")}
        className="-my-2"
      />
    </Panel>
  );
}
