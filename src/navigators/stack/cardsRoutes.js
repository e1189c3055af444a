import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/cards"));

export default [
  { name: "Cards", path: "cards", parent: "More", component: getScreen("CardsScreen") },
  { name: "NewCard", path: "cards/new", parent: "Cards", component: getScreen("NewCardScreen") },
  { name: "Card", path: "cards/:id", parent: "Cards", component: getScreen("CardScreen") },
];
