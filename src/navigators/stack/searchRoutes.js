import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/search"));

export default [
  { name: "Search", path: "search", parent: "News", component: getScreen("SearchScreen") },
];
