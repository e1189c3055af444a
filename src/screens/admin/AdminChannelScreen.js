import ConsoleScreen from "../../components/admin/ConsoleScreen";
import EditorsField from "../../components/admin/EditorsField";
import FormActions from "../../components/admin/FormActions";
import FormField from "../../components/FormField";
import GroupsField from "../../components/people/GroupsField";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import { useChannelDetail } from "../../hooks/admin/useAdminQueries";
import { useChannelDeletion, useChannelForm } from "../../hooks/admin/useChannelEditing";
import useTranslation from "../../hooks/useTranslation";

function ChannelForm({ channel }) {
  const { t } = useTranslation();
  const { form, submitForm } = useChannelForm(channel);
  const confirmDeletion = useChannelDeletion();
  const deleteChannel = () => confirmDeletion(channel, t("admin.deleteChannelMessage"));
  return (
    <ScrollBody>
      <FormField form={form} name="name" label={t("common.name")} />
      <FormField
        form={form}
        name="audienceGroupIds"
        component={GroupsField}
        label={t("common.audience")}
        hint={t("admin.audienceHint")}
      />
      <FormField
        form={form}
        name="editorIds"
        component={EditorsField}
        label={t("admin.editors")}
        hint={t("admin.editorsHint")}
        initialEditors={channel?.editors ?? []}
      />
      <FormActions form={form} onSubmit={submitForm} onDelete={channel && deleteChannel} />
    </ScrollBody>
  );
}

export default function AdminChannelScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useChannelDetail(id);
  return (
    <ConsoleScreen
      isPlain
      section="AdminChannels"
      title={id ? t("admin.editChannel") : t("admin.newChannel")}
    >
      <QueryState query={query}>
        {(channel) => <ChannelForm key={id} channel={channel} />}
      </QueryState>
    </ConsoleScreen>
  );
}
