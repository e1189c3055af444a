import ConsoleScreen from "../../components/admin/ConsoleScreen";
import FormActions from "../../components/admin/FormActions";
import FormField from "../../components/FormField";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import { useResourceDetail } from "../../hooks/admin/useAdminQueries";
import { useResourceDeletion, useResourceForm } from "../../hooks/admin/useResourceEditing";
import useTranslation from "../../hooks/useTranslation";

function ResourceForm({ resource }) {
  const { t } = useTranslation();
  const { form, submitForm } = useResourceForm(resource);
  const confirmDeletion = useResourceDeletion();
  const deleteResource = () => confirmDeletion(resource, t("admin.deleteResourceMessage"));
  return (
    <ScrollBody>
      <FormField
        form={form}
        name="name"
        label={t("common.name")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("capacity")}
      />
      <FormField
        form={form}
        name="capacity"
        label={t("admin.capacity")}
        hint={t("admin.capacityHint")}
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
      <FormActions form={form} onSubmit={submitForm} onDelete={resource && deleteResource} />
    </ScrollBody>
  );
}

export default function AdminResourceScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useResourceDetail(id);
  return (
    <ConsoleScreen
      isPlain
      section="AdminResources"
      title={id ? t("admin.editResource") : t("admin.newResource")}
    >
      <QueryState query={query}>
        {(resource) => <ResourceForm key={id} resource={resource} />}
      </QueryState>
    </ConsoleScreen>
  );
}
