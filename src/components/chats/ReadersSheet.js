import CheckCheck from "lucide-react-native/icons/check-check";
import { useReaders } from "../../hooks/chats/useChat";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import EmptyState from "../EmptyState";
import PagedList from "../PagedList";
import PersonRow from "../people/PersonRow";
import Sheet from "../Sheet";

/** Who has seen `message`, and with which reaction. */
export default function ReadersSheet({ message, onClose }) {
  const { t } = useTranslation();
  const query = useReaders(message);
  return (
    <Sheet isTall title={t("chats.seenBy")} onClose={onClose}>
      <PagedList
        query={query}
        empty={<EmptyState icon={CheckCheck} title={t("chats.seenByNobody")} />}
        renderItem={(reader) => (
          <PersonRow person={reader}>
            <AppText variant="title">{reader.reaction}</AppText>
          </PersonRow>
        )}
      />
    </Sheet>
  );
}
