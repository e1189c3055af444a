import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/trust"));

export default [
  { name: "Privacy", path: "privacy", parent: "More", component: getScreen("PrivacyScreen") },
  {
    name: "Report",
    path: "report/:type/:id",
    parent: "More",
    component: getScreen("ReportScreen"),
  },
];
