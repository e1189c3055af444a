import Users from "lucide-react-native/icons/users";
import MenuRow from "../../components/MenuRow";
import PeopleSearchList from "../../components/people/PeopleSearchList";
import Screen from "../../components/Screen";
import { startDirectChat } from "../../hooks/chats/chatWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import { showErrorToast } from "../../libs/toast";

export default function NewChatScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function openDirectChat(person) {
    startDirectChat(user.id, person).then((id) => navigation.popTo("Chat", { id }), showErrorToast);
  }

  const newGroupRow = (
    <MenuRow
      icon={Users}
      label={t("chats.newGroup")}
      hint={t("chats.newGroupHint")}
      onPress={() => navigation.replace("NewGroupChat")}
    />
  );
  return (
    <Screen isPlain title={t("chats.newChat")}>
      <PeopleSearchList header={newGroupRow} excludedIds={[user.id]} onSelect={openDirectChat} />
    </Screen>
  );
}
