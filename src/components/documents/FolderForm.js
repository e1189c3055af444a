import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import GroupsField from "../people/GroupsField";
import SwitchRow from "../SwitchRow";
import ItemForm from "./ItemForm";

/** `value` is a list of group ids, or null for the audience of the parent folder. */
function AudienceField({ isSubfolder, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <>
      {isSubfolder && (
        <SwitchRow
          label={t("documents.sameAudience")}
          value={value === null}
          onChange={(isSame) => onChange(isSame ? null : [])}
        />
      )}
      {value !== null && (
        <GroupsField
          label={t("common.audience")}
          hint={isSubfolder ? t("documents.subfolderAudienceHint") : t("documents.audienceHint")}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}

export default function FolderForm({ form, submitForm, isSubfolder }) {
  return (
    <ItemForm form={form} submitForm={submitForm} fieldName="name">
      <FormField
        form={form}
        name="audienceGroupIds"
        component={AudienceField}
        isSubfolder={isSubfolder}
      />
    </ItemForm>
  );
}
