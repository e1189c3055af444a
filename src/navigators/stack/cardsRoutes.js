import createLazyScreen from "./createLazyScreen";

export default [
  { name: "Cards", path: "cards", parent: "More", component: createLazyScreen("CardsScreen") },
  {
    name: "NewCard",
    path: "cards/new",
    parent: "Cards",
    component: createLazyScreen("NewCardScreen"),
  },
  { name: "Card", path: "cards/:id", parent: "Cards", component: createLazyScreen("CardScreen") },
];
