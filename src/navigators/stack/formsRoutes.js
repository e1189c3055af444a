import createLazyScreen from "./createLazyScreen";

export default [
  { name: "Forms", path: "forms", parent: "More", component: createLazyScreen("FormsScreen") },
  {
    name: "FormEditor",
    path: "forms/editor",
    parent: "Forms",
    minimumRole: "editor",
    component: createLazyScreen("FormEditorScreen"),
  },
  {
    name: "FormInbox",
    path: "forms/inbox",
    parent: "Forms",
    component: createLazyScreen("FormInboxScreen"),
  },
  {
    name: "FormEntry",
    path: "forms/entries/:id",
    parent: "Forms",
    component: createLazyScreen("FormEntryScreen"),
  },
  { name: "Form", path: "forms/:id", parent: "Forms", component: createLazyScreen("FormScreen") },
];
