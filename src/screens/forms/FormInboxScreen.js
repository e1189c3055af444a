import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Download from "lucide-react-native/icons/download";
import Inbox from "lucide-react-native/icons/inbox";
import EmptyState from "../../components/EmptyState";
import FilterChips from "../../components/FilterChips";
import EntryRow from "../../components/forms/EntryRow";
import IconButton from "../../components/IconButton";
import MenuButton from "../../components/MenuButton";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import { useEntries, useOwnedForms } from "../../hooks/forms/useEntries";
import { exportEntries } from "../../hooks/forms/useFormActions";
import useTranslation from "../../hooks/useTranslation";

const ALL = "all";

/** Exports the entries of one of `forms`, and asks which one if there are several. */
function ExportButton({ forms }) {
  const { t } = useTranslation();
  const buttonProps = { icon: Download, label: t("common.exportCsv") };
  if (forms.length === 1)
    return <IconButton {...buttonProps} onPress={() => exportEntries(forms[0])} />;
  const actions = forms.map((form) => ({
    icon: ClipboardList,
    label: form.title,
    onPress: () => exportEntries(form),
  }));
  return <MenuButton {...buttonProps} actions={actions} />;
}

export default function FormInboxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { state = "submitted", formId = ALL } = route.params ?? {};
  const forms = useOwnedForms();
  const query = useEntries({
    box: "received",
    state: state === ALL ? undefined : state,
    formId: formId === ALL ? undefined : formId,
  });
  const stateOptions = [
    { value: "submitted", label: t("forms.toHandle") },
    { value: "handled", label: t("forms.handled") },
    { value: ALL, label: t("common.all") },
  ];
  const formOptions = [
    { value: ALL, label: t("forms.allForms") },
    ...forms.map((form) => ({ value: form.id, label: form.title })),
  ];
  const selectedForms = forms.filter((form) => formId === ALL || form.id === formId);

  return (
    <Screen title={t("forms.inbox")} end={<ExportButton forms={selectedForms} />}>
      <FilterChips
        label={t("questions.view")}
        options={stateOptions}
        value={state}
        onChange={(value) => navigation.setParams({ state: value })}
      />
      {forms.length > 1 && (
        <FilterChips
          label={t("forms.form")}
          options={formOptions}
          value={formId}
          onChange={(value) => navigation.setParams({ formId: value })}
        />
      )}
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Inbox}
            title={t("forms.noEntriesTitle")}
            hint={t("forms.noReceivedEntriesHint")}
          />
        }
        renderItem={(entry) => <EntryRow showsSender entry={entry} />}
      />
    </Screen>
  );
}
