import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Inbox from "lucide-react-native/icons/inbox";
import { View } from "react-native";
import { FORM_CHANGE_KIND } from "../../hooks/forms/formWrites";
import { useOwnedForms } from "../../hooks/forms/useEntries";
import { useForms } from "../../hooks/forms/useForms";
import useUnhandledEntryCount from "../../hooks/forms/useUnhandledEntryCount";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import { FLOATING_BUTTON_CLEARANCE } from "../FloatingButton";
import MenuRow from "../MenuRow";
import MenuSection from "../MenuSection";
import QueuedWriteList from "../outbox/QueuedWriteList";
import PagedList from "../PagedList";
import SectionLabel from "../SectionLabel";
import FormRow from "./FormRow";

function InboxLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unhandledCount = useUnhandledEntryCount();
  if (useOwnedForms().length === 0) return null;
  return (
    <View className="mx-4 mt-3 gap-5">
      <MenuSection>
        <MenuRow
          icon={Inbox}
          label={t("forms.inbox")}
          hint={t("forms.inboxHint")}
          count={unhandledCount}
          onPress={() => navigation.navigate("FormInbox")}
        />
      </MenuSection>
      <SectionLabel className="px-1">{t("forms.allForms")}</SectionLabel>
    </View>
  );
}

export default function FormList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useForms()}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      header={
        <>
          <InboxLink />
          <QueuedWriteList
            isMatch={({ kind }) => kind === FORM_CHANGE_KIND}
            className="mx-4 mt-3"
          />
        </>
      }
      empty={
        <EmptyState
          icon={ClipboardList}
          title={t("forms.emptyTitle")}
          hint={t("forms.emptyHint")}
        />
      }
      renderItem={(form) => (
        <FormRow form={form} onPress={() => navigation.navigate("Form", { id: form.id })} />
      )}
    />
  );
}
