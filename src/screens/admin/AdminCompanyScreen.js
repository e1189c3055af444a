import ConsoleScreen from "../../components/admin/ConsoleScreen";
import FormActions from "../../components/admin/FormActions";
import TimeZoneField from "../../components/admin/TimeZoneField";
import FormField from "../../components/FormField";
import Panel from "../../components/Panel";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import SelectField from "../../components/SelectField";
import TranslationStatusPanel from "../../components/translation/TranslationStatusPanel";
import { getLanguageOptions } from "../../helpers/adminText";
import { useCompany } from "../../hooks/admin/useAdminQueries";
import useCompanyForm from "../../hooks/admin/useCompanyForm";
import useTranslation from "../../hooks/useTranslation";

function CompanyForm({ company }) {
  const { t } = useTranslation();
  const { form, submitForm } = useCompanyForm(company);
  return (
    <ScrollBody>
      <Panel>
        <FormField form={form} name="name" label={t("common.name")} />
        <FormField
          form={form}
          name="defaultLanguage"
          component={SelectField}
          label={t("adminFields.defaultLanguage")}
          hint={t("admin.defaultLanguageHint")}
          options={getLanguageOptions(company.defaultLanguage)}
        />
        <FormField
          form={form}
          name="timeZone"
          component={TimeZoneField}
          label={t("adminFields.timeZone")}
        />
        <FormActions form={form} onSubmit={submitForm} />
      </Panel>
      <TranslationStatusPanel />
    </ScrollBody>
  );
}

export default function AdminCompanyScreen() {
  const { t } = useTranslation();
  const query = useCompany();
  return (
    <ConsoleScreen title={t("admin.company")}>
      <QueryState query={query}>{(company) => <CompanyForm company={company} />}</QueryState>
    </ConsoleScreen>
  );
}
