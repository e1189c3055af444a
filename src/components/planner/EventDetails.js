import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { createEventDeleteWrite } from "../../hooks/planner/writes";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useTranslation from "../../hooks/useTranslation";
import { submitAction } from "../../libs/outbox/submitAction";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Panel from "../Panel";
import ScrollBody from "../ScrollBody";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";
import AnswerPanel from "./AnswerPanel";
import {
  CalendarFileButton,
  DetailRow,
  OwnerRow,
  PeriodRow,
  QueuedWritePanel,
} from "./ItemDetails";

export default function EventDetails({ event, isStored, canManage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translation = useTranslatedContent({
    language: event.language,
    texts: [event.title, event.description],
  });

  async function confirmDeletion() {
    const question = {
      title: t("planner.deleteEventTitle"),
      message: t("planner.deleteEventMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    const write = createEventDeleteWrite(event);
    if (await submitAction(write, t("common.deleted"), question)) navigation.goBack();
  }

  return (
    <ScrollBody>
      <QueuedWritePanel write={event.write} />
      <Panel>
        <UserText
          selectable
          role="heading"
          aria-level={2}
          variant="title"
          text={translation.getText(event.title)}
        />
        <PeriodRow item={event} />
        {Boolean(event.location) && <DetailRow icon={MapPin} label={event.location} />}
        <OwnerRow person={event.author} hint={t("planner.organiser")} />
        {Boolean(event.description) && (
          <UserText selectable text={translation.getText(event.description)} />
        )}
        <TranslateButton translation={translation} className="-my-2" />
      </Panel>
      {isStored && <AnswerPanel event={event} />}
      <ButtonRow>
        {isStored && <CalendarFileButton item={event} />}
        {canManage && (
          <Button variant="danger" label={t("planner.deleteEvent")} onPress={confirmDeletion} />
        )}
      </ButtonRow>
    </ScrollBody>
  );
}
