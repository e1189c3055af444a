import { View } from "react-native";
import { IMPORT_FIELDS } from "../../../../common/adminImport";
import { describeImportProblem, formatFieldName } from "../../../helpers/adminText";
import useTranslation from "../../../hooks/useTranslation";
import ActionBar from "../../ActionBar";
import Button from "../../Button";
import Notice from "../../Notice";
import Panel from "../../Panel";
import ScrollBody from "../../ScrollBody";
import SectionLabel from "../../SectionLabel";
import SelectField from "../../SelectField";
import SwitchRow from "../../SwitchRow";
import EncodingField from "./EncodingField";

/** Maps the column at `columnIndex` to `field`, and frees the column that had the field before. */
function assignField(mapping, columnIndex, field) {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== "groups" ? null : currentField;
  });
}

/** Corrects how the file is read. `fileProblems` are those that block the preview. */
export default function MappingStep({ staffImport, fileProblems, onDone }) {
  const { t } = useTranslation();
  const { options, changeOptions, previewQuery } = staffImport;
  const { columns, sheet, sheetNames } = previewQuery.data;
  const mapping = options.mapping ?? columns.map(({ field }) => field);
  const fieldOptions = [
    { value: null, label: t("staffImport.ignoreColumn") },
    ...IMPORT_FIELDS.map((field) => ({ value: field, label: formatFieldName(field) })),
  ];
  // One at a time, so that the fixed bar leaves room for the fields on a phone.
  const [problem] = fileProblems;
  return (
    <>
      <ScrollBody>
        <Panel>
          {sheetNames.length > 1 && (
            <SelectField
              label={t("staffImport.sheet")}
              options={sheetNames.map((name) => ({ value: name, label: name }))}
              value={options.sheet ?? sheet}
              onChange={(name) => changeOptions({ sheet: name, mapping: undefined })}
            />
          )}
          {options.encoding && <EncodingField staffImport={staffImport} />}
          <SwitchRow
            label={t("staffImport.hasHeader")}
            value={options.hasHeader ?? true}
            onChange={(hasHeader) => changeOptions({ hasHeader })}
          />
        </Panel>
        <Panel>
          <SectionLabel>{t("staffImport.mappingTitle")}</SectionLabel>
          <View className="flex-row flex-wrap gap-4">
            {columns.map(({ header, example }, index) => (
              <SelectField
                key={index}
                className="w-64 grow"
                label={header || t("staffImport.columnNumber", { number: index + 1 })}
                hint={example && t("staffImport.example", { example })}
                options={fieldOptions}
                value={mapping[index]}
                onChange={(field) => changeOptions({ mapping: assignField(mapping, index, field) })}
              />
            ))}
          </View>
        </Panel>
      </ScrollBody>
      <ActionBar
        notices={problem && <Notice tone="warning" message={describeImportProblem(problem)} />}
      >
        <Button
          label={t("staffImport.showPreview")}
          disabled={fileProblems.length > 0}
          isBusy={previewQuery.isPlaceholderData}
          onPress={onDone}
        />
      </ActionBar>
    </>
  );
}
