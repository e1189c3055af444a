import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import FormError from "../../components/FormError";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import useReportForm from "../../hooks/trust/useReportForm";
import useTranslation from "../../hooks/useTranslation";

export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { form, submitForm } = useReportForm(route.params);
  return (
    <Screen isPlain title={t("reports.report")}>
      <ScrollBody>
        <Notice message={t("reports.explanation")} />
        <FormField
          form={form}
          name="reason"
          multiline
          label={t("reports.reason")}
          hint={t("reports.reasonHint")}
        />
        {form.formState.errors.target && <Notice tone="danger" message={t("errors.not_found")} />}
        <FormError form={form} />
        <ButtonRow>
          <Button
            label={t("reports.send")}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </ButtonRow>
      </ScrollBody>
    </Screen>
  );
}
