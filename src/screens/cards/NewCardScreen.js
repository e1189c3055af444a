import { MAX_CARD_MESSAGE_LENGTH } from "../../../common/cards";
import { countCharacters } from "../../../common/text";
import ActionBar from "../../components/ActionBar";
import Button from "../../components/Button";
import CardFace from "../../components/cards/CardFace";
import DesignField from "../../components/cards/DesignField";
import VisibilityField from "../../components/cards/VisibilityField";
import Field from "../../components/Field";
import FormError from "../../components/FormError";
import FormField from "../../components/FormField";
import PersonField from "../../components/people/PersonField";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import useCardForm from "../../hooks/cards/useCardForm";
import useTranslation from "../../hooks/useTranslation";

export default function NewCardScreen({ route }) {
  const { t } = useTranslation();
  const { form, submitForm, previewCard } = useCardForm(route.params ?? {});
  const counter = t("cards.counter", {
    length: countCharacters(previewCard.message.trim()),
    limit: MAX_CARD_MESSAGE_LENGTH,
  });
  return (
    <Screen isPlain title={t("cards.compose")}>
      <ScrollBody>
        <FormField
          form={form}
          name="recipientId"
          component={PersonField}
          label={t("cards.recipient")}
          excludedIds={[previewCard.sender.id]}
        />
        <FormField form={form} name="design" component={DesignField} label={t("cards.design")} />
        <FormField
          form={form}
          name="message"
          multiline
          label={t("cards.message")}
          placeholder={t("cards.messagePlaceholder")}
          hint={counter}
        />
        <FormField
          form={form}
          name="visibility"
          component={VisibilityField}
          label={t("cards.visibility")}
        />
        <Field label={t("cards.preview")}>
          <CardFace card={previewCard} />
        </Field>
      </ScrollBody>
      <ActionBar notices={<FormError form={form} />}>
        <Button label={t("cards.send")} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
