import MessageCircle from "lucide-react-native/icons/message-circle";
import { useUnreadMessageCount } from "../../hooks/chats/useChatList";
import createLazyScreen from "./createLazyScreen";

const ChatsScreen = createLazyScreen("ChatsScreen");

function createRoute(name, path) {
  return { name, path, parent: "Chats", component: createLazyScreen(`${name}Screen`) };
}

export default [
  {
    name: "Chats",
    path: "chats",
    component: ChatsScreen,
    tab: { icon: MessageCircle, labelKey: "tabs.chats", useBadgeCount: useUnreadMessageCount },
  },
  {
    name: "Chat",
    path: "chats/:id",
    parent: "Chats",
    component: ChatsScreen,
    // iOS 26 goes back on a swipe anywhere on the screen, which would take the swipe to reply.
    options: { fullScreenGestureEnabled: false },
  },
  createRoute("NewChat", "chats/new"),
  createRoute("NewGroupChat", "chats/new-group"),
  createRoute("DirectChat", "chats/with/:userId"),
  createRoute("ChatDetails", "chats/:id/details"),
  createRoute("ChatMedia", "chats/:id/media"),
];
