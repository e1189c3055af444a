import createLazyScreen from "./createLazyScreen";

export default [
  { name: "Search", path: "search", parent: "News", component: createLazyScreen("SearchScreen") },
];
