import { groupChatFormSchema } from "../../../common/chats";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import FormError from "../../components/FormError";
import FormField from "../../components/FormField";
import PeopleField from "../../components/people/PeopleField";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { createGroupChat } from "../../hooks/chats/chatWrites";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useSchemaForm from "../../hooks/useSchemaForm";
import useTranslation from "../../hooks/useTranslation";

export default function NewGroupChatScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const refusedWrite = useQueuedWrite(route.params?.writeId);
  const form = useSchemaForm(groupChatFormSchema, {
    title: refusedWrite?.summary ?? "",
    members: refusedWrite?.context.members ?? [],
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.createSubmitHandler(async (values) => {
    const id = await createGroupChat(values, refusedWrite?.id);
    allowLeaving();
    navigation.popTo("Chat", { id });
  });

  return (
    <Screen isPlain title={t("chats.newGroup")}>
      <ScrollBody>
        <FormField form={form} name="title" label={t("chats.groupName")} />
        <FormField
          form={form}
          name="members"
          component={PeopleField}
          label={t("chats.members")}
          excludedIds={[user.id]}
        />
        <FormError form={form} />
        <ButtonRow>
          <Button
            label={t("chats.newGroupAction")}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </ButtonRow>
      </ScrollBody>
    </Screen>
  );
}
