import { screen } from "@testing-library/react-native";
import { buildCardInput } from "../server/cards/fixtures";
import { createUser, expectText, pressButton, renderApp } from "./support/app";

test("Translate shows the translation, and Show original restores the text", async () => {
  const message = "Vielen Dank für deine Hilfe in der Nachtschicht";
  const sender = await createUser();
  const user = await createUser({ preferredLanguage: "en" });
  const { data: card } = await sender.api.post("/cards", buildCardInput(user, { message }));
  await renderApp({ user, path: `cards/${card.id}` });
  await pressButton("Translate");
  expect(await screen.findByText(`[en] ${message}`)).toBeOnTheScreen();
  await pressButton("Show original");
  await expectText(message);
});
