import Newspaper from "lucide-react-native/icons/newspaper";
import NewsScreen from "../../screens/news/NewsScreen";
import createLazyScreen from "./createLazyScreen";

const EDITOR_ROUTE = { parent: "News", minimumRole: "editor" };

export default [
  {
    name: "News",
    path: "news",
    component: NewsScreen,
    tab: { icon: Newspaper, labelKey: "tabs.news" },
  },
  { name: "Post", path: "news/:id", parent: "News", component: createLazyScreen("PostScreen") },
  {
    ...EDITOR_ROUTE,
    name: "MyPosts",
    path: "news/mine",
    component: createLazyScreen("MyPostsScreen"),
  },
  {
    ...EDITOR_ROUTE,
    name: "PostEditor",
    path: "news/editor",
    component: createLazyScreen("PostEditorScreen"),
  },
  {
    ...EDITOR_ROUTE,
    name: "PostReach",
    path: "news/:id/reach",
    component: createLazyScreen("PostReachScreen"),
  },
];
