import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/questions"));

export default [
  { name: "Forms", path: "forms", parent: "More", component: getScreen("FormsScreen") },
  {
    name: "FormEditor",
    path: "forms/editor",
    parent: "Forms",
    minimumRole: "editor",
    component: getScreen("FormEditorScreen"),
  },
  {
    name: "FormInbox",
    path: "forms/inbox",
    parent: "Forms",
    component: getScreen("FormInboxScreen"),
  },
  {
    name: "FormEntry",
    path: "forms/entries/:id",
    parent: "Forms",
    component: getScreen("FormEntryScreen"),
  },
  { name: "Form", path: "forms/:id", parent: "Forms", component: getScreen("FormScreen") },
];
