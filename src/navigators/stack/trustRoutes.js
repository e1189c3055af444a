import createLazyScreen from "./createLazyScreen";

export default [
  {
    name: "Privacy",
    path: "privacy",
    parent: "More",
    component: createLazyScreen("PrivacyScreen"),
  },
  {
    name: "Report",
    path: "report/:type/:id",
    parent: "More",
    component: createLazyScreen("ReportScreen"),
  },
];
