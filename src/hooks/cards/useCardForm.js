import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { CARD_DESIGNS, cardInputSchema } from "../../../common/cards";
import { showWriteToast } from "../../libs/toast";
import { useQueuedWrite } from "../outbox/useQueuedWrites";
import { useCurrentUser } from "../people/useCurrentUser";
import usePerson from "../people/usePerson";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { sendCard } from "./cardWrites";

export default function useCardForm({ recipientId = "", writeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusedWrite = useQueuedWrite(writeId);
  const form = useSchemaForm(
    cardInputSchema,
    refusedWrite?.request.data ?? {
      recipientId,
      design: CARD_DESIGNS[0],
      message: "",
      visibility: "private",
    },
  );
  const values = useWatch({ control: form.control });
  const sender = useCurrentUser();
  const recipient = usePerson(values.recipientId).data;
  const allowLeaving = useDiscardGuard(Boolean(form.formState.dirtyFields.message));

  const submitForm = form.createSubmitHandler(async (input) => {
    showWriteToast(await sendCard(input, { recipient, replacesId: writeId }), t("cards.sent"));
    allowLeaving();
    navigation.popTo("Cards", { box: "sent" });
  });

  return { form, submitForm, previewCard: { ...values, sender, recipient } };
}
