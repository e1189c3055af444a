export { default as CardScreen } from "./CardScreen";
export { default as CardsScreen } from "./CardsScreen";
export { default as NewCardScreen } from "./NewCardScreen";
