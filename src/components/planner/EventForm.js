import useEventForm from "../../hooks/planner/useEventForm";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import GroupsField from "../people/GroupsField";
import AllDaySwitch from "./AllDaySwitch";
import FormLayout from "./FormLayout";
import PeriodFields from "./PeriodFields";

export default function EventForm({ event }) {
  const { t } = useTranslation();
  const { form, submitForm } = useEventForm(event);
  return (
    <FormLayout form={form} submitLabel={t("common.save")} onSubmit={submitForm}>
      <FormField form={form} name="title" label={t("common.title")} />
      <FormField
        form={form}
        name="audienceGroupIds"
        component={GroupsField}
        label={t("common.audience")}
      />
      <AllDaySwitch form={form} />
      <PeriodFields form={form} />
      <FormField
        form={form}
        name="location"
        label={t("planner.location")}
        hint={event && t("planner.moveHint")}
      />
      <FormField multiline form={form} name="description" label={t("common.description")} />
    </FormLayout>
  );
}
