export { default as ChatDetailsScreen } from "./ChatDetailsScreen";
export { default as ChatMediaScreen } from "./ChatMediaScreen";
export { default as ChatsScreen } from "./ChatsScreen";
export { default as DirectChatScreen } from "./DirectChatScreen";
export { default as NewChatScreen } from "./NewChatScreen";
export { default as NewGroupChatScreen } from "./NewGroupChatScreen";
