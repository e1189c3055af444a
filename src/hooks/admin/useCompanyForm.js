import { companyInputSchema } from "../../../common/company";
import { updateCompany } from "../../api/admin";
import useEntityForm from "./useEntityForm";

const companyApi = { updateItem: (id, changes) => updateCompany(changes) };

const toFormValues = ({ name, defaultLanguage, timeZone }) => ({ name, defaultLanguage, timeZone });

export default function useCompanyForm(company) {
  const { form, submitForm } = useEntityForm({
    api: companyApi,
    id: company.id,
    schema: companyInputSchema,
    defaultValues: toFormValues(company),
    onSaved: (savedCompany) => form.reset(toFormValues(savedCompany)),
  });
  return { form, submitForm };
}
