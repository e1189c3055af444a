import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import { formatChatTitle } from "../../helpers/chats/chatText";
import Avatar from "../Avatar";
import Icon from "../Icon";

export default function ChatAvatar({ chat, size }) {
  if (chat.partner || chat.photoId) {
    const person = chat.partner ?? { ...chat, displayName: formatChatTitle(chat) };
    return <Avatar person={person} size={size} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full bg-bubble"
      style={{ width: size, height: size }}
    >
      <Icon icon={Users} tone="on-bubble" size={size / 2} />
    </View>
  );
}
