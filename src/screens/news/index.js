export { default as MyPostsScreen } from "./MyPostsScreen";
export { default as PostEditorScreen } from "./PostEditorScreen";
export { default as PostReachScreen } from "./PostReachScreen";
export { default as PostScreen } from "./PostScreen";
